import { getButton } from './pageControls.js';

const ENGLISH_STOP_LABEL = 'Stop recording';

export function getPassageWord(page, wordKey) {
  return page.getByTestId('passage').getByTestId(`word-${wordKey}`).filter({ visible: true });
}

/** Records the fake microphone for more than a second. */
export async function recordAudio(page, startLabel, stopLabel = ENGLISH_STOP_LABEL) {
  await getButton(page, startLabel).click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /^0:0[01]/ })
    .waitFor();
  await getButton(page, stopLabel).click();
}
