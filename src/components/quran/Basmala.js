import { BASMALA_VERSE_KEY, hasOpeningBasmala } from '@rehal/domain/verseKeys';
import { StyleSheet } from 'react-native';
import { getVerseText, useVersesQuery } from '../../data/verses';
import { QuranText } from './QuranText';

/** The basmala that precedes the surah numbered `surah`. Renders nothing for surahs 1 and 9. */
export function Basmala({ surah, typography, style }) {
  const isShown = hasOpeningBasmala(surah);
  const { data: verses } = useVersesQuery(
    { firstVerseKey: BASMALA_VERSE_KEY },
    { enabled: isShown },
  );
  if (!isShown) return null;
  return (
    <QuranText
      testID="basmala"
      typography={typography}
      color="accentText"
      style={[styles.basmala, { minHeight: typography.textStyle.lineHeight }, style]}
    >
      {verses && getVerseText(verses[0], typography.script)}
    </QuranText>
  );
}

const styles = StyleSheet.create({
  basmala: { textAlign: 'center' },
});
