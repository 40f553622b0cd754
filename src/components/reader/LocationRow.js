import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDirection } from '../../hooks/useDirection';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocationLabels } from '../../hooks/useLocationLabels';
import { ListRow } from '../kit';
import { NumberStar } from '../quran/NumberStar';
import { SurahName } from '../quran/SurahName';

const NAME_FONT_SIZE = 22;

/** Opens the Reader at a surah, verse, juz or page. */
export const LocationRow = memo(function LocationRow({ location, ...rowProps }) {
  const navigation = useNavigation();
  const { verseKey, surah, title, subtitle } = useLocationLabels().describeLocation(location);
  const hasLargeText = useHasLargeText();
  // In Arabic and Urdu the row's text already has the Arabic name.
  const showsArabicName = useDirection() === 'ltr' && !hasLargeText;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<NumberStar number={location.number ?? surah} />}
      trailing={
        showsArabicName ? <SurahName aria-hidden surah={surah} fontSize={NAME_FONT_SIZE} /> : null
      }
      onPress={() => navigation.navigate('Reader', { verseKey })}
      {...rowProps}
    />
  );
});
