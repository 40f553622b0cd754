import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmountInput } from '@rehal/domain/schemas/amountField';
import {
  createPayoutFormSchema,
  findInvalidSection,
  tutorProfileFormSchema,
} from '@rehal/domain/schemas/teachingForms';
import { validateInput } from '@rehal/domain/schemas/validateInput';

function validateRate(text) {
  const schema = tutorProfileFormSchema.pick(['currency', 'rate30Minor']);
  return validateInput(schema, { currency: 'EUR', rate30Minor: text });
}

function validatePayout(text, balanceMinor) {
  return validateInput(createPayoutFormSchema(balanceMinor), {
    amountMinor: text,
    currency: 'USD',
    reference: 'Transfer 1',
  });
}

for (const [text, expectedMinor] of [
  ['12,50', 1250],
  [' 12.5 ', 1250],
  ['١٢٫٥٠', 1250],
  ['50 000', 5_000_000],
  ['0', 0],
]) {
  test(`casts the rate "${text}" to ${expectedMinor} minor units`, () => {
    assert.equal(validateRate(text).value.rate30Minor, expectedMinor);
  });
}

for (const [text, expectedCode] of [
  [' ', 'required'],
  ['50.000', 'invalid_amount'],
  ['-5', 'invalid_amount'],
  ['99999999', 'rate_too_large'],
]) {
  test(`rejects the rate "${text}" as ${expectedCode}`, () => {
    assert.equal(validateRate(text).fieldErrors.rate30Minor.code, expectedCode);
  });
}

test('formats a stored amount as editable text', () => {
  assert.deepEqual(
    [0, 800, 1250, 1999].map((amountMinor) => formatAmountInput(amountMinor, 'USD')),
    ['0', '8', '12.50', '19.99'],
  );
});

test('accepts a payout of the whole balance', () => {
  assert.equal(validatePayout('20', 2000).value.amountMinor, 2000);
});

test('rejects a payout above the balance', () => {
  assert.equal(
    validatePayout('20,01', 2000).fieldErrors.amountMinor.code,
    'amount_exceeds_balance',
  );
});

test('finds the first section that has an invalid field', () => {
  assert.equal(findInvalidSection({ rate45Minor: {}, languages: {} }), 'subjects');
});
