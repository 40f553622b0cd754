import { SECOND_MS } from '@rehal/domain/time';
import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that a stalled mail server gives a clear reply.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendEmail: ({ to, subject, text }) => transport.sendMail({ from: mailFrom, to, subject, text }),
  };
}
