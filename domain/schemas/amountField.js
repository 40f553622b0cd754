import { convertToMajorUnits, getMinorUnitDigits, parseAmountMinor } from '../money.js';
import { number } from './yup.js';

function parseAmountInput(text, currency) {
  if (text.trim() === '') return undefined;
  return parseAmountMinor(text, currency) ?? NaN;
}

/** Casts typed text such as "12,50" to minor units of the sibling field `currency`. */
export function createAmountField() {
  return number()
    .when('currency', ([currency], field) =>
      field.transform((castValue, text) => parseAmountInput(text, currency)),
    )
    .typeError({ code: 'invalid_amount' })
    .required();
}

/** Returns the text that an amount field casts back to `amountMinor`: "8" or "12.50". */
export function formatAmountInput(amountMinor, currency) {
  const amount = convertToMajorUnits(amountMinor, currency);
  return amount.toFixed(Number.isInteger(amount) ? 0 : getMinorUnitDigits(currency));
}
