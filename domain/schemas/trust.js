import {
  createIdField,
  createIntegerField,
  createMultilineField,
  createSingleLineField,
} from './fields.js';
import { pageQuerySchema } from './paging.js';
import { currencyField, tutorSearchSchema, ijazahField } from './tutors.js';
import { boolean, object, string } from './yup.js';

export const PROBLEM_REASONS = ['no_show', 'technical', 'quality', 'conduct', 'safety', 'other'];
export const ADMIN_TUTOR_STATUSES = ['pending', 'verified', 'suspended', 'payable'];
export const MAX_PROBLEM_DETAILS_LENGTH = 1000;
const MAX_PAYOUT_REFERENCE_LENGTH = 120;

const noteField = createMultilineField(MAX_PROBLEM_DETAILS_LENGTH).default('');

export const blockSchema = object({ userId: createIdField().required() });

export const problemReportSchema = object({
  reason: string().oneOf(PROBLEM_REASONS).required(),
  details: noteField,
  lessonId: createIdField(),
  threadId: createIdField(),
  userId: createIdField().when(['lessonId', 'threadId'], (ids, field) =>
    ids.some(Boolean) ? field : field.required(),
  ),
});

export const adminTutorQuerySchema = tutorSearchSchema
  .pick(['cursor', 'search'])
  .shape({ status: string().oneOf(ADMIN_TUTOR_STATUSES) });

export const problemReportQuerySchema = pageQuerySchema.shape({
  status: string().oneOf(['open', 'resolved']).default('open'),
});

export const verificationSchema = object({
  isApproved: boolean().required(),
  // The claim that the administrator compared with the certificate.
  ijazah: ijazahField,
  note: noteField,
});
export const suspensionSchema = object({ isSuspended: boolean().required(), note: noteField });
export const resolutionSchema = object({ shouldRefund: boolean().required(), note: noteField });

export const payoutSchema = object({
  amountMinor: createIntegerField(1, Number.MAX_SAFE_INTEGER).required(),
  currency: currencyField.required(),
  reference: createSingleLineField(MAX_PAYOUT_REFERENCE_LENGTH).required(),
});
