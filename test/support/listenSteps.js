// `t` is the app's translation function in the page's language.

/** Searches the Listen tab and returns the surah's row. */
export async function findRecitationRow(page, surah) {
  await page.getByRole('searchbox').fill(String(surah));
  return page.getByTestId(`recitation-${surah}`);
}

export async function playSurah(page, surah) {
  const row = await findRecitationRow(page, surah);
  await row.getByRole('button').first().click();
}

export async function createPlaylist(page, t, name) {
  await page.getByRole('radio', { name: t('listen:home.sections.playlists') }).click();
  await page.getByRole('button', { name: t('listen:playlists.new') }).click();
  await page.getByLabel(t('listen:playlists.name')).fill(name);
  await page.getByRole('button', { name: t('listen:playlists.create') }).click();
}

export async function addPlaylistVerse(page, t, verseKey) {
  await page.getByRole('button', { name: t('listen:playlists.addVerse') }).click();
  const picker = page.getByRole('dialog', { name: t('reader:picker.title') });
  await picker.getByRole('searchbox').fill(verseKey);
  await picker.getByRole('radiogroup').waitFor({ state: 'hidden' });
  await picker.getByRole('button').last().click();
  await picker.waitFor({ state: 'hidden' });
}
