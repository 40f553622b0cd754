import { createToneFile, createToneTimings } from '../../dev/audio/testTones.js';
import { addRecitation } from '../support/audioLibrary.js';
import { addPlaylistVerse, createPlaylist, playSurah } from '../support/listenSteps.js';
import { pressLastButton } from '../support/pageControls.js';
import { setPhoneOffline } from '../support/preview.js';
import { test } from '../support/screenshotFixtures.js';

test('the Listen tab and the player', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/listen');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'listen');
  await pressLastButton(page, t('listen:reciters.change'));
  await captureScreen(page, 'listen-reciters');
  await page.getByRole('dialog').getByRole('radio').first().click();

  await playSurah(page, 113);
  await page.getByRole('searchbox').clear();
  await pressLastButton(page, t('listen:player.open'));
  await pressLastButton(page, t('listen:player.next'));
  await pressLastButton(page, t('listen:repeat.title'));
  await page.getByRole('radio', { name: t('listen:repeat.modes.range') }).click();
  await page.getByRole('radio', { name: '20' }).first().click();
  await captureScreen(page, 'player-repeat');
  await pressLastButton(page, t('close'));
  await captureScreen(page, 'player');
  await pressLastButton(page, t('listen:options.speed'));
  await captureScreen(page, 'player-options');
  await pressLastButton(page, t('close'));
  await pressLastButton(page, t('listen:playlists.addTo'));
  await captureScreen(page, 'player-add-to-playlist');
  await pressLastButton(page, t('close'));
  await pressLastButton(page, t('listen:player.collapse'));
  await captureScreen(page, 'listen-playing');
  await pressLastButton(page, t('listen:player.open'));
  await pressLastButton(page, t('listen:player.openInReader'));
  await captureScreen(page, 'reader-playing');
});

test('playlists', async ({ openPhone, server, captureScreen, t }) => {
  const timings = createToneTimings(1);
  const recitation = { surah: 1, timings, recording: createToneFile(timings) };
  await addRecitation(server, { reciterId: 'husary', name: 'Al-Husary', ...recitation });
  const page = await openPhone('/listen', { preferences: { reciterId: 'husary' } });
  await page.getByRole('radio', { name: t('listen:home.sections.playlists') }).click();
  await captureScreen(page, 'playlists-empty');
  await pressLastButton(page, t('listen:playlists.new'));
  await captureScreen(page, 'playlist-name');
  await pressLastButton(page, t('cancel'));

  await createPlaylist(page, t, 'Evening');
  await captureScreen(page, 'playlist-empty');
  for (const verseKey of ['2:255', '2:286', '112:1', '94:5']) {
    await addPlaylistVerse(page, t, verseKey);
  }
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'playlist');
  await pressLastButton(page, t('listen:playlists.playAll'));
  await page.getByRole('alert').last().waitFor();
  await captureScreen(page, 'playlist-missing-surah');
  await page.getByRole('alert').last().getByRole('button').click();
  await pressLastButton(page, t('listen:player.open'));
  await captureScreen(page, 'player-long-verse');
  await pressLastButton(page, t('listen:player.pause'));
  await pressLastButton(page, t('listen:player.collapse'));
  await pressLastButton(page, t('listen:player.stop'));
  await pressLastButton(page, t('listen:playlists.options'));
  await captureScreen(page, 'playlist-menu');
  await pressLastButton(page, t('close'));
  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await captureScreen(page, 'playlists');
});

test('downloads and offline', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone('/listen');
  await pressLastButton(page, t('listen:downloads.title'));
  await captureScreen(page, 'audio-downloads-empty');
  await page.getByRole('button', { name: t('back'), exact: true }).click();

  let requestCount = 0;
  // Two downloads succeed, the third fails and the fourth never answers.
  await page.route(/\.(mp3|wav)$/, async (route) => {
    requestCount += 1;
    if (requestCount <= 2) await route.continue();
    else if (requestCount === 3) await route.abort();
  });
  for (let index = 0; index < 5; index += 1) {
    await page
      .getByTestId(/^recitation-/)
      .nth(index)
      .getByRole('button')
      .last()
      .click();
  }
  await captureScreen(page, 'listen-downloading');
  await pressLastButton(page, t('listen:downloads.title'));
  await captureScreen(page, 'audio-downloads');
  await page.getByRole('button', { name: t('back'), exact: true }).click();

  await setPhoneOffline(page, true);
  await playSurah(page, 114);
  await captureScreen(page, 'listen-offline');
});
