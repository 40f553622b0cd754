import { test } from '../support/bookingSteps.js';
import { expect } from '../support/browserFixtures.js';
import { getButton, getVisibleText } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';

const TEXT = 'Do you teach six-year-olds? <b>Thank you</b>';

async function sendMessage(student, tutor) {
  const { body } = await student.api.post('/threads').send({ tutorId: tutor.user.id });
  await student.api.post(`/threads/${body.thread.id}/messages`).send({ text: TEXT }).expect(201);
}

test('sends a message written offline when the connection returns', async ({
  openPhone,
  student,
  tutor,
}) => {
  const page = await openPhone(`/tutors/${tutor.user.id}`, { email: student.user.email });
  await getButton(page, 'Message Fatima Zahra').click();
  await page.getByLabel('Write a message').fill(TEXT);
  await setPhoneOffline(page, true);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Sending…')).toBeVisible();

  await setPhoneOffline(page, false);
  await expect(getVisibleText(page, 'Sending…')).toBeHidden();
  const { body } = await tutor.api.get('/threads');
  expect(body.threads).toMatchObject([{ unreadCount: 1, lastMessage: { text: TEXT } }]);
});

test('clears the unread badge when the thread is read', async ({ openPhone, student, tutor }) => {
  await sendMessage(student, tutor);
  const page = await openPhone('/learn', { email: tutor.user.email });
  await getButton(page, 'Messages, 1 unread').click();
  await getButton(page, /^Layla Noor/).click();
  await page.getByLabel('Write a message').waitFor();
  await expect(getVisibleText(page, TEXT)).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Messages')).toBeVisible();
});

test('a block', async ({ openPhone, student, tutor }) => {
  await sendMessage(student, tutor);
  const page = await openPhone('/messages', { email: student.user.email });
  await getButton(page, /^Fatima Zahra/).click();

  await test.step('closes the thread', async () => {
    await getButton(page, 'Report or block').click();
    await getButton(page, 'Block Fatima Zahra').click();
    await getButton(page, 'Block').click();
    await expect(getVisibleText(page, 'This conversation is closed.')).toBeVisible();
  });

  await test.step('is lifted from the list of blocked people', async () => {
    await page.goto('/blocked');
    await getButton(page, 'Unblock Fatima Zahra').click();
    await expect(getVisibleText(page, 'You have not blocked anyone')).toBeVisible();
    expect((await student.api.get('/threads')).body.threads).toMatchObject([{ isClosed: false }]);
  });
});
