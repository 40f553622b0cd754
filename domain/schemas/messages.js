import {
  createIdField,
  createIntegerField,
  createMultilineField,
  createSingleLineField,
} from './fields.js';
import { object, string } from './yup.js';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_DEVICE_TOKEN_LENGTH = 4096;

export const threadSchema = object({
  studentId: createIdField(),
  tutorId: createIdField().when('studentId', ([studentId], field) =>
    studentId ? field : field.required(),
  ),
});

export const messageSchema = object({ text: createMultilineField(MAX_MESSAGE_LENGTH).required() });

export const readReceiptSchema = object({
  lastMessageId: createIntegerField(1, Number.MAX_SAFE_INTEGER),
});

export const deviceTokenSchema = object({
  token: createSingleLineField(MAX_DEVICE_TOKEN_LENGTH).required(),
  platform: string().oneOf(['ios', 'android']).required(),
});
