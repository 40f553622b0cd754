import { expect, test } from '../support/browserFixtures.js';
import {
  countAudioPackets,
  expectIncomingAudio,
  expectIncomingVideo,
  expectPointer,
  getMushafWord,
  joinCall,
  joinWithoutMedia,
  listConnectionStats,
  prepareLesson,
  startCall,
} from '../support/callSteps.js';
import { COTURN_PATH, startCoturn } from '../support/coturn.js';
import { getLesson } from '../support/marketplace.js';
import { getButton } from '../support/pageControls.js';

const OUTAGE_MS = 5000;

test.use({ serverOptions: { shouldSeed: false } });

/** Returns `setOffline(isOffline)`, which also stops the media of a call that is joined later. */
async function controlNetwork(page) {
  const session = await page.context().newCDPSession(page);
  const setOffline = (isOffline) =>
    session.send('Network.emulateNetworkConditions', {
      offline: isOffline,
      packetLoss: isOffline ? 100 : 0,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  await session.send('Network.enable');
  await setOffline(false);
  return setOffline;
}

function setCameraPermission(page, cameraState) {
  return page.evaluate((state) => {
    navigator.permissions.query = async ({ name }) => ({
      state: name === 'camera' ? state : 'granted',
    });
  }, cameraState);
}

/** Starts on the pre-join screen, and makes it request the camera again. */
async function denyCamera(page) {
  await page.getByRole('radio', { name: 'View only' }).click();
  await setCameraPermission(page, 'denied');
  await page.getByRole('radio', { name: 'Video' }).click();
}

test('media flows both ways through coturn with a relay-only ICE policy', async ({
  server,
  openPhone,
}) => {
  test.skip(!COTURN_PATH, 'coturn (turnserver) is not installed');
  const { turnUrl, stopCoturn } = await startCoturn(server.context.settings);
  try {
    server.context.settings.turnUrls = [turnUrl];
    const configuration = { iceTransportPolicy: 'relay' };
    const { pages } = await startCall({ server, openPhone }, (page) =>
      joinCall(page, { configuration }),
    );
    await expectIncomingVideo(...pages);
    await expectIncomingAudio(...pages);
    const candidates = (await listConnectionStats(pages[0])).filter(
      ({ type }) => type === 'local-candidate',
    );
    expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(
      new Set(['relay']),
    );
  } finally {
    stopCoturn();
  }
});

test('audio, the pointer and a queued correction arrive after a 5 s outage', async ({
  server,
  openPhone,
}) => {
  const { openCall, student, lesson } = await prepareLesson({ server, openPhone });
  const [tutorPage, studentPage] = await Promise.all([openCall('tutor'), openCall('student')]);
  const setOffline = await controlNetwork(tutorPage);
  await Promise.all([joinCall(tutorPage), joinCall(studentPage)]);
  await expectIncomingAudio(tutorPage, studentPage);
  await getMushafWord(tutorPage, '1:2:1').waitFor();

  await setOffline(true);
  const outage = tutorPage.waitForTimeout(OUTAGE_MS);
  await getMushafWord(tutorPage, '1:2:1').click();
  await getButton(tutorPage, 'Vowel').click();
  const packetCount = await countAudioPackets(studentPage);
  await outage;
  expect(await countAudioPackets(studentPage)).toBe(packetCount);
  await setOffline(false);

  await expectIncomingAudio(tutorPage, studentPage);
  await expectPointer(studentPage, '1:2:1');
  await expect(getButton(studentPage, '1 note')).toBeVisible();
  expect((await getLesson(student, lesson.id)).state).toBe('live');
});

test('a call continues across a server restart', async ({ server, openPhone }) => {
  const { tutorPage, studentPage } = await startCall({ server, openPhone });
  await getMushafWord(tutorPage, '1:2:3').waitFor();
  await expectIncomingAudio(tutorPage, studentPage);

  await server.stopServer();
  await expect(studentPage.getByText('Reconnecting…')).toBeVisible();
  await expectIncomingAudio(tutorPage, studentPage);
  await getMushafWord(tutorPage, '1:2:3').click();
  await server.restartServer();
  await expectPointer(studentPage, '1:2:3');
});

test('another phone takes over a call with its pointer and notes', async ({
  server,
  openPhone,
}) => {
  const { openCall } = await prepareLesson({ server, openPhone });
  const [tutorPage, studentPage] = await Promise.all([openCall('tutor'), openCall('student')]);
  await Promise.all([joinCall(tutorPage), joinWithoutMedia(studentPage)]);
  await getMushafWord(tutorPage, '1:2:1').click();
  await getButton(tutorPage, 'Vowel').click();
  await expect(getButton(studentPage, '1 note')).toBeVisible();
  await getMushafWord(tutorPage, '1:2:3').click();
  await expectPointer(studentPage, '1:2:3');

  const secondPage = await openCall('student');
  await joinCall(secondPage);
  await expectPointer(secondPage, '1:2:3');
  await expect(getButton(secondPage, '1 note')).toBeVisible();
  await expectIncomingVideo(secondPage, tutorPage);
  await expect(studentPage.getByText('You joined this lesson on another phone')).toBeVisible();
});

test('a student whose camera is denied joins with audio only', async ({ server, openPhone }) => {
  const { openCall } = await prepareLesson({ server, openPhone });
  const [tutorPage, studentPage] = await Promise.all([openCall('tutor'), openCall('student')]);
  await denyCamera(studentPage);
  await expect(studentPage.getByText("Rehal can't use your camera")).toBeVisible();
  await expect(studentPage.getByText('Your microphone is working')).toBeVisible();

  await joinCall(studentPage, { buttonName: 'Join with audio only' });
  await joinCall(tutorPage);
  await expectIncomingAudio(tutorPage, studentPage);
  await expectIncomingVideo(studentPage);
  await expect(tutorPage.getByText('Camera off')).toBeVisible();
});

test('the camera starts on the return from allowing it in the settings', async ({
  server,
  openPhone,
}) => {
  const { openCall } = await prepareLesson({ server, openPhone });
  const page = await openCall('student');
  await denyCamera(page);
  await getButton(page, 'Open settings').click();
  await setCameraPermission(page, 'granted');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('local-video')).toBeVisible();
});

test('a view-only tutor receives media and can turn the microphone on', async ({
  server,
  openPhone,
}) => {
  const { openCall } = await prepareLesson({ server, openPhone });
  const [tutorPage, studentPage] = await Promise.all([openCall('tutor'), openCall('student')]);
  await joinWithoutMedia(tutorPage);
  await joinCall(studentPage);
  await expectIncomingVideo(tutorPage);
  await expect(studentPage.getByText('Fatima Zahra · muted')).toBeVisible();

  await getButton(tutorPage, 'Unmute').click();
  await expectIncomingAudio(studentPage);
});

test('leaving releases the camera and the microphone', async ({ server, openPhone }) => {
  const { tutorPage, studentPage } = await startCall({ server, openPhone });
  const stream = await studentPage
    .getByTestId('local-video')
    .evaluateHandle((video) => video.srcObject);
  await getButton(studentPage, 'Leave').click();
  await getButton(studentPage.getByRole('dialog'), 'Leave').click();
  await expect(tutorPage.getByText('Not here yet')).toBeVisible();
  const states = await stream.evaluate((media) =>
    media.getTracks().map(({ readyState }) => readyState),
  );
  expect(states).toEqual(['ended', 'ended']);
});

test('offers to rejoin after 30 s without a connection', async ({ server, openPhone }) => {
  const { openCall } = await prepareLesson({ server, openPhone });
  const page = await openCall('tutor');
  await joinCall(page);
  await page.clock.install();
  await server.stopServer();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.clock.fastForward('00:30');
  await expect(page.getByRole('heading', { name: 'Connection lost — rejoin' })).toBeVisible();

  await server.restartServer();
  await getButton(page, 'Rejoin').click();
  await expect(getMushafWord(page, '1:1:1')).toBeVisible();
});
