import { readSignInCode } from './apiClient.js';

export async function submitEmail(page, email) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function submitCode(page, code) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Verify code' }).click();
}

/** Starts on the email step. A new account needs `displayName`. */
export async function completeSignIn(page, server, email, displayName) {
  await submitEmail(page, email);
  await page.getByLabel('Code').waitFor();
  await submitCode(page, readSignInCode(server.mailbox, email));
  if (!displayName) return;
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}
