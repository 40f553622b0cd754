import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { Icon } from '../Icon';
import { SurahName } from './SurahName';

const DEFAULT_FONT_SIZE = 22;

/** The ornamented title above the first verse of the surah numbered `surah`. */
export function SurahBanner({ surah, fontSize = DEFAULT_FONT_SIZE, style }) {
  const styles = useStyles();
  const rosette = <Icon name="flower" size="tiny" color="accentText" />;
  return (
    <View style={[styles.banner, style]}>
      {rosette}
      <SurahName isTitle role="heading" surah={surah} fontSize={fontSize} />
      {rosette}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.ornament,
    backgroundColor: colors.selectedFill,
  },
}));
