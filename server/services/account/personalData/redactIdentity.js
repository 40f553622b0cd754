const REDACTION_MARK = '…';
const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}]`;
// An initial identifies nobody, and is often a word by itself.
const NAME_WORD_PATTERN = new RegExp(`${WORD_CHARACTER}{2,}`, 'gu');
// Arabic joins a conjunction or a preposition to the next word.
const ARABIC_PREFIX = '[وف]?[بلك]?';
// Email addresses, handles, links and phone numbers.
const CONTACT_PATTERN = /\S*@\S+|(?:https?:\/\/|www\.)\S+|\+?\p{Nd}(?:[ ()-]{0,2}\p{Nd}){8,}/giu;

/** Replaces contact details and each word of `displayName` in `text`. Other spellings stay. */
export function redactIdentity(text, displayName) {
  const redactedText = text.replace(CONTACT_PATTERN, REDACTION_MARK);
  const nameWords = displayName?.match(NAME_WORD_PATTERN);
  if (!nameWords) return redactedText;
  const namePattern = new RegExp(
    `(?<!${WORD_CHARACTER})${ARABIC_PREFIX}(?:${nameWords.join('|')})(?!${WORD_CHARACTER})`,
    'giu',
  );
  return redactedText.replace(namePattern, REDACTION_MARK);
}
