import { useCourseTypography } from '../../../hooks/tajweed/useCourseTypography';
import { QuranText } from '../../quran/QuranText';
import { padGlyphs } from '../../quran/WordGlyphs';

/** A letter or a practice syllable in the Quran font. */
export function Glyphs({ text, fontSize, ...textProps }) {
  return (
    <QuranText typography={useCourseTypography(fontSize)} {...textProps}>
      {padGlyphs(text)}
    </QuranText>
  );
}
