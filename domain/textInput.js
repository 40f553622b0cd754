// Arabic-Indic (U+0660) and Urdu (U+06F0) digits: the low four bits are the digit's value.
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIGIT_VALUE_MASK = 0xf;
// Direction marks and zero-width spaces arrive with text pasted from right-to-left apps.
const INVISIBLE_MARK_PATTERN = /[\u200b\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/g;
const NON_WHITESPACE_CONTROL_PATTERN = /(?!\s)\p{Cc}/gu;
// Combining marks, and the tatweel (U+0640) that only stretches an Arabic word.
const DIACRITIC_PATTERN = /[\p{M}\u0640]/gu;
const APOSTROPHE_PATTERN = /['`\u2018\u2019\u02be\u02bf]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;
// Arabic and Urdu keyboards have different code points for letters that readers treat as one.
const LETTER_VARIANTS = { ٱ: 'ا', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه', ۃ: 'ه', ہ: 'ه', ھ: 'ه' };
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

export function normalizeDigits(text) {
  return text.replace(EASTERN_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) & DIGIT_VALUE_MASK);
}

/** Trims `text` and removes invisible characters. Line breaks are kept. */
export function normalizeMultilineText(text) {
  return text
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(NON_WHITESPACE_CONTROL_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

export function normalizeSingleLineText(text) {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Converts digits, the decimal separator and the minus sign to ASCII and removes whitespace. */
export function normalizeNumberText(text) {
  return normalizeDigits(normalizeMultilineText(text))
    .replace(/\s/g, '')
    .replace(/[,\u060c\u066b]/g, '.')
    .replace(/\u2212/g, '-');
}

/** Returns the form in which a query and a name are compared. It is never displayed. */
export function normalizeSearchText(text) {
  return normalizeDigits(normalizeMultilineText(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter])
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
