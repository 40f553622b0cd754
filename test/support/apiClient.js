import supertest from 'supertest';

const SIGN_IN_CODE_PATTERN = /\d{6}/;

/** Returns a supertest agent whose paths are relative to /api. Without `token` it is a guest. */
export function createApiClient(serverUrl, token) {
  const agent = supertest.agent(`${serverUrl}/api`);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export function readSignInCode(mailbox, email) {
  const signInEmail = mailbox
    .listEmails(email)
    .find(({ subject }) => SIGN_IN_CODE_PATTERN.test(subject));
  return SIGN_IN_CODE_PATTERN.exec(signInEmail.subject)[0];
}

/** Signs in through the API and applies `userChanges`. Returns `{ user, token, api }`. */
export async function signInUser({ url, mailbox }, email, userChanges = {}) {
  const guest = createApiClient(url);
  await guest.post('/auth/request-code').send({ email }).expect(204);
  const code = readSignInCode(mailbox, email);
  const { body: session } = await guest.post('/auth/verify-code').send({ email, code }).expect(200);

  const api = createApiClient(url, session.token);
  const displayName = session.user.displayName ?? email.split('@')[0];
  const { body } = await api
    .patch('/me')
    .send({ displayName, ...userChanges })
    .expect(200);
  return { user: body.user, token: session.token, api };
}
