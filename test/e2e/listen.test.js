import { createToneTimings, TEST_TONES_RECITER } from '../../dev/audio/testTones.js';
import { expect, test } from '../support/browserFixtures.js';
import {
  addPlaylistVerse,
  createPlaylist,
  findRecitationRow,
  playSurah,
} from '../support/listenSteps.js';
import {
  installMediaProbe,
  isAudioPlaying,
  listAudioStarts,
  setAudioPosition,
} from '../support/mediaProbe.js';
import { getButton, getButtonContaining } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';

const WORDS = createToneTimings(112).map(([verse, position, startMs, endMs]) => ({
  wordKey: `112:${verse}:${position}`,
  startMs,
  endMs,
}));
const DRAG_STEP_COUNT = 12;

test.use({ phonePreferences: { reciterId: TEST_TONES_RECITER.id } });

function clickButton(page, name) {
  return getButton(page, name).last().click();
}

async function dragElement(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: DRAG_STEP_COUNT,
  });
  await mouse.up();
}

test('highlights each word of surah 112 as the audio reaches it', async ({ openPhone }) => {
  const page = await openPhone('/reader/112:1');
  await installMediaProbe(page, { isClockFrozen: true });
  await clickButton(page, 'Play from verse 112:1');
  await expect.poll(() => isAudioPlaying(page)).toBe(true);

  const highlightedWord = page.locator('[data-testid^="word-"][aria-selected="true"]');
  for (const { wordKey, startMs, endMs } of WORDS) {
    await setAudioPosition(page, (startMs + endMs) / 2);
    await expect(highlightedWord).toHaveAttribute('data-testid', `word-${wordKey}`);
  }
});

test('with verse repeat set to 3, a verse plays three times and stops', async ({ openPhone }) => {
  const page = await openPhone('/reader/112:1');
  await clickButton(page, 'Play from verse 112:2');
  await page.getByTestId('mini-player').last().getByText('Test tones').click();
  await clickButton(page, 'Repeat');
  await page.getByRole('radio', { name: 'Verse' }).click();
  await expect(page.getByRole('radio', { name: '3' })).toBeChecked();
  await clickButton(page, 'Close');
  await clickButton(page, 'Minimise the player');

  await installMediaProbe(page);
  await clickButton(page, 'Play from verse 112:1');
  await expect(page.getByRole('button', { name: 'Close the player' })).toBeVisible();
  const starts = await listAudioStarts(page);
  expect(starts.filter(({ positionMs }) => positionMs === WORDS[0].startMs)).toHaveLength(3);
  expect(await isAudioPlaying(page)).toBe(false);
});

test('offers the next surah once a surah has ended', async ({ openPhone }) => {
  const page = await openPhone('/listen');
  await playSurah(page, 108);
  // A search hides the card.
  await clickButton(page, 'Clear');
  await expect(getButtonContaining(page, /^Continue listening Al-Kafirun/)).toBeVisible();
});

test('in airplane mode, a tapped word shows the offline message', async ({ openPhone }) => {
  const page = await openPhone('/reader/112:1');
  await page.getByTestId('word-112:1:2').waitFor();
  await setPhoneOffline(page, true);
  await page.getByTestId('word-112:1:2').click();
  await expect(page.getByText('Audio unavailable offline')).toBeVisible();
  await expect(page.getByRole('tooltip')).toBeVisible();
});

test('in airplane mode, a tapped word of a downloaded surah plays', async ({ openPhone }) => {
  const page = await openPhone('/listen');
  await findRecitationRow(page, 112);
  await clickButton(page, 'Download Al-Ikhlas');
  await page.getByRole('button', { name: 'Al-Ikhlas is downloaded' }).waitFor();

  await page.goto('/reader/112:1');
  await page.getByTestId('word-112:1:2').waitFor();
  await setPhoneOffline(page, true);
  await installMediaProbe(page);
  await page.getByTestId('word-112:1:2').click();
  await expect
    .poll(() => listAudioStarts(page))
    .toEqual([{ url: expect.stringMatching(/^blob:/), positionMs: WORDS[1].startMs }]);
});

test('a playlist keeps its new order after a drag and a swipe', async ({ openPhone, t }) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  for (const verseKey of ['1:2', '112:1', '113:1']) await addPlaylistVerse(page, t, verseKey);
  await page.reload();
  const rows = page.getByTestId(/^playlist-verse-/);

  await dragElement(page.getByTestId('drag-handle-113:1'), { y: -190 });
  await expect(rows).toContainText(['Al-Falaq 1', 'Al-Fatihah 2', 'Al-Ikhlas 1']);
  await dragElement(page.getByTestId('playlist-verse-112:1'), { x: -150 });
  await expect(rows).toHaveText([/Al-Falaq 1/, /Al-Fatihah 2/]);
  await expect(page.getByTestId('mini-player')).toHaveCount(0);
});

test('renames a playlist', async ({ openPhone, t }) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await clickButton(page, 'Playlist options');
  await clickButton(page, 'Rename playlist');
  await page.getByLabel('Playlist name').fill('Night');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Night' })).toHaveCount(1);
});

test('deletes a playlist', async ({ openPhone, t }) => {
  const page = await openPhone('/listen');
  await createPlaylist(page, t, 'Evening');
  await clickButton(page, 'Playlist options');
  await clickButton(page, 'Delete playlist');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No playlists yet')).toBeVisible();
});
