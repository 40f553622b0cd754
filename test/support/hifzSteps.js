import { getButton } from './pageControls.js';

export function getVerseCell(page, verse) {
  return page.getByRole('checkbox', { name: `Verse ${verse},` });
}

/** Opens the plan form's checklist `rowName`, and ticks each of `optionNames`. */
export async function chooseDivisions(page, rowName, optionNames) {
  await page.getByRole('button', { name: rowName }).click();
  const sheet = page.getByRole('dialog');
  for (const name of optionNames) await sheet.getByText(name, { exact: true }).click();
  await getButton(sheet, 'Done').click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Starts on the Hifz screen of a learner with no plan. `optionName` is like "114. An-Nas". */
export async function createSurahPlan(page, optionName) {
  await getButton(page, 'Make a plan').click();
  await page.getByText('Surahs', { exact: true }).filter({ visible: true }).click();
  await chooseDivisions(page, 'Choose surahs', [optionName]);
  await getButton(page, 'Save plan').click();
}

export function openCurrentSurah(page) {
  return page.getByRole('button', { name: 'Mark verses' }).click();
}
