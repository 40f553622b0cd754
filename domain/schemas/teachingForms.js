import { createAmountField } from './amountField.js';
import { payoutSchema } from './trust.js';
import { availabilitySchema, MAX_RATE_MINOR, tutorProfileSchema } from './tutors.js';

// These are the API's schemas, except that each amount is text as typed.

const rateField = createAmountField().max(MAX_RATE_MINOR, { code: 'rate_too_large' });

export const tutorProfileFormSchema = tutorProfileSchema.shape({
  rate30Minor: rateField,
  rate45Minor: rateField,
  rate60Minor: rateField,
});

// The fields of the profile form that can be invalid, by the section that shows them.
export const PROFILE_SECTION_FIELDS = {
  about: ['gender', 'bio'],
  subjects: ['specialities', 'languages', 'ijazah'],
  prices: ['currency', 'rate30Minor', 'rate45Minor', 'rate60Minor', 'payoutAccountId'],
};

export function findInvalidSection(fieldErrors) {
  return Object.keys(PROFILE_SECTION_FIELDS).find((section) =>
    PROFILE_SECTION_FIELDS[section].some((name) => name in fieldErrors),
  );
}

export const newTutorFormSchema = tutorProfileFormSchema.shape({
  tz: availabilitySchema.fields.tz,
  rules: availabilitySchema.fields.rules.min(1, { code: 'no_weekly_hours' }),
});

export function createPayoutFormSchema(balanceMinor) {
  return payoutSchema.shape({
    amountMinor: createAmountField()
      .min(1, { code: 'amount_not_positive' })
      .max(balanceMinor, { code: 'amount_exceeds_balance' }),
  });
}
