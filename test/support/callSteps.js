import { expect } from '@playwright/test';
import { createStartingLesson } from './calls.js';
import { getButton } from './pageControls.js';

export function getMushafWord(page, wordKey) {
  return page.getByTestId('shared-mushaf').getByTestId(`word-${wordKey}`);
}

/** Runs in the page. Exposes the call's connection, which alone listens for state changes. */
function observeConnections(configuration) {
  RTCPeerConnection.prototype.addEventListener = function addEventListener(eventName, listener) {
    if (eventName === 'connectionstatechange') {
      this.setConfiguration({ ...this.getConfiguration(), ...configuration });
      globalThis.callConnection = this;
    }
    EventTarget.prototype.addEventListener.call(this, eventName, listener);
  };
}

/** Starts on the pre-join screen. `configuration` overrides that of the peer connection. */
export async function joinCall(page, { buttonName = 'Join now', configuration } = {}) {
  await page.evaluate(observeConnections, configuration);
  await getButton(page, buttonName).click();
  await page.getByTestId('shared-mushaf').waitFor();
}

/** Encoding video takes most of a call's CPU time, so a test that needs none joins this way. */
export async function joinWithoutMedia(page) {
  await page.getByRole('radio', { name: 'View only' }).click();
  await joinCall(page, { buttonName: 'Join to watch and listen' });
}

/** Books a lesson that starts now. `openCall(role, options)` opens a phone on its pre-join screen. */
export async function prepareLesson({ server, openPhone }) {
  const accounts = await createStartingLesson(server);
  const openCall = (role, options) =>
    openPhone(`/lessons/${accounts.lesson.id}/call`, {
      email: accounts[role].user.email,
      ...options,
    });
  return { ...accounts, openCall };
}

/** Like `prepareLesson`, and both people have joined through `joinPage(page)`. */
export async function startCall(fixtures, joinPage = joinCall) {
  const call = await prepareLesson(fixtures);
  const pages = await Promise.all([call.openCall('tutor'), call.openCall('student')]);
  await Promise.all(pages.map((page) => joinPage(page)));
  return { ...call, pages, tutorPage: pages[0], studentPage: pages[1] };
}

export function startCallWithoutMedia(fixtures) {
  return startCall(fixtures, joinWithoutMedia);
}

export function listConnectionStats(page) {
  return page.evaluate(async () => [
    ...((await globalThis.callConnection?.getStats())?.values() ?? []),
  ]);
}

export async function countAudioPackets(page) {
  const reports = await listConnectionStats(page);
  return (
    reports.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio')?.packetsReceived ??
    0
  );
}

function countVideoFrames(page) {
  return page
    .getByTestId('remote-video')
    .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
}

async function expectIncrease(getCount, page) {
  const initialCount = await getCount(page);
  await expect.poll(() => getCount(page), { intervals: [100] }).toBeGreaterThan(initialCount + 2);
}

export function expectIncomingAudio(...pages) {
  return Promise.all(pages.map((page) => expectIncrease(countAudioPackets, page)));
}

/** Waits for the other person's video element to decode new frames. */
export function expectIncomingVideo(...pages) {
  return Promise.all(pages.map((page) => expectIncrease(countVideoFrames, page)));
}

export function expectPointer(page, wordKey) {
  return expect(getMushafWord(page, wordKey)).toHaveAttribute('aria-selected', 'true');
}

/** `location` is typed into the verse picker, and `title` is its result. */
export async function goToVerse(page, location, title) {
  await page.getByRole('button', { name: 'Go to a surah, verse or page' }).click();
  const picker = page.getByRole('dialog');
  await picker.locator('input').fill(location);
  await picker.getByRole('button', { name: title }).click();
  await picker.waitFor({ state: 'hidden' });
}
