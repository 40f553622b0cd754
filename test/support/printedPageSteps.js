import { getVerseKeyOfWord, parseWordKey } from '@rehal/domain/verseKeys';
import { longPressElement } from './pageControls.js';
import { listWordRows } from './quranContent.js';

async function readWordRow(wordKey) {
  const rows = await listWordRows(getVerseKeyOfWord(wordKey));
  return rows[parseWordKey(wordKey).position - 1];
}

/** Returns the locator of the printed line that holds the word. */
export async function findPrintedLine(page, wordKey) {
  const row = await readWordRow(wordKey);
  return page.getByTestId(`page-${row.page_number}`).getByTestId(`line-${row.line_number}`);
}

/**
 * Returns the bounding box of the glyphs that the browser drew, independently of the app's layout.
 * The word must be the first with its spelling on its line.
 */
export async function measurePrintedWord(page, wordKey, script = 'uthmani') {
  const row = await readWordRow(wordKey);
  const line = await findPrintedLine(page, wordKey);
  return line.evaluate((element, text) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode().data.includes(text));
    const startIndex = walker.currentNode.data.indexOf(text);
    const range = new Range();
    range.setStart(walker.currentNode, startIndex);
    range.setEnd(walker.currentNode, startIndex + text.length);
    return range.getBoundingClientRect().toJSON();
  }, row[`text_${script}`]);
}

/** Returns the word's line and the word's centre within it, once the page has stopped moving. */
async function findPressTarget(page, wordKey, script) {
  const line = await findPrintedLine(page, wordKey);
  await line.hover();
  const word = await measurePrintedWord(page, wordKey, script);
  const lineBox = await line.boundingBox();
  return { line, position: { x: word.x + word.width / 2 - lineBox.x, y: lineBox.height / 2 } };
}

export async function pressPrintedWord(page, wordKey, script) {
  const { line, position } = await findPressTarget(page, wordKey, script);
  await line.click({ position });
}

export async function longPressPrintedWord(page, wordKey) {
  const { line, position } = await findPressTarget(page, wordKey);
  await longPressElement(line, position);
}
