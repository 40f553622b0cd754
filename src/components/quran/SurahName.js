import { getSurah } from '../../data/surahs';
import { createQuranTypography } from '../../hooks/useQuranTypography';
import { QuranText } from './QuranText';

// The Arabic word "surah".
const TITLE_PREFIX = 'سورة ';

/** A surah's Arabic name in the Uthmani font. `isTitle` puts "surah" before it. */
export function SurahName({ surah, fontSize, isTitle, color = 'primary', ...textProps }) {
  const typography = createQuranTypography({ script: 'uthmani', fontSize });
  return (
    <QuranText typography={typography} color={color} {...textProps}>
      {(isTitle ? TITLE_PREFIX : '') + getSurah(surah).nameArabic}
    </QuranText>
  );
}
