import { QuranText } from './QuranText';
import { padGlyphs } from './WordGlyphs';

export const ORNAMENT_COLORS = { marker: 'primary', quarterMark: 'accentText' };

/** A verse marker or the mark of a hizb's quarter. `kind` is a key of ORNAMENT_COLORS. */
export function Ornament({ kind, text, ...textProps }) {
  return (
    <QuranText aria-hidden={kind === 'quarterMark'} color={ORNAMENT_COLORS[kind]} {...textProps}>
      {padGlyphs(text)}
    </QuranText>
  );
}
