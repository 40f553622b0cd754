import { normalizeNumberText } from './textInput.js';

// Digits of the minor unit, from ISO 4217.
const MINOR_UNIT_DIGITS = {
  USD: 2,
  EUR: 2,
  GBP: 2,
  CAD: 2,
  AUD: 2,
  AED: 2,
  SAR: 2,
  EGP: 2,
  MAD: 2,
  PKR: 2,
  INR: 2,
  IDR: 2,
  MYR: 2,
};
const AMOUNT_PATTERN = /^(\d+)(?:\.(\d*))?$/;
const LEADING_SYMBOL_PATTERN = /^[$£€₹A-Z]/;
const TRAILING_SYMBOL_PATTERN = /[A-Z][$£]$/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

export const CURRENCIES = Object.keys(MINOR_UNIT_DIGITS);

export function getMinorUnitDigits(currency) {
  return MINOR_UNIT_DIGITS[currency];
}

/** For display only. All arithmetic is in minor units. */
export function convertToMajorUnits(amountMinor, currency) {
  return amountMinor / 10 ** getMinorUnitDigits(currency);
}

/** Without marks, a right-to-left line shows Urdu's "$8" as "8$", and Arabic's "US$" as "$US". */
export function markSymbolDirection(amountText, direction) {
  if (direction === 'ltr') return amountText;
  if (LEADING_SYMBOL_PATTERN.test(amountText)) {
    return RIGHT_TO_LEFT_MARK + LEFT_TO_RIGHT_MARK + amountText + RIGHT_TO_LEFT_MARK;
  }
  const hasTrailingSymbol = TRAILING_SYMBOL_PATTERN.test(amountText);
  return hasTrailingSymbol ? amountText + LEFT_TO_RIGHT_MARK + RIGHT_TO_LEFT_MARK : amountText;
}

/**
 * Converts a typed amount such as "12,50" to minor units. Returns null for anything else,
 * including "50.000", which could be fifty or fifty thousand.
 */
export function parseAmountMinor(text, currency) {
  const digitCount = getMinorUnitDigits(currency);
  const [, integerPart, fractionPart = ''] = AMOUNT_PATTERN.exec(normalizeNumberText(text)) ?? [];
  if (integerPart === undefined || fractionPart.length > digitCount) return null;
  return Number(integerPart + fractionPart.padEnd(digitCount, '0'));
}
