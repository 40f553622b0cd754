import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findItemAtPoint,
  findWordItem,
  layOutPage,
  listVerseBands,
} from '@rehal/domain/pageLayout';
import { DEFAULT_READER_PREFERENCES } from '@rehal/domain/readerPreferences';

const AREA = { width: 206, height: 660 };

function createVerse(verseKey, lineNumbers) {
  const words = lineNumbers.map((lineNumber, index) => ({
    verseKey,
    wordKey: `${verseKey}:${index + 1}`,
    lineNumber,
    text: { uthmani: 'word' },
  }));
  return { words, marker: { uthmani: 'marker' }, quarterMark: null };
}

function createLine(lineNumber, kind, widths, isCentered = false) {
  return { lineNumber, kind, itemWidths: { uthmani: widths }, isCentered };
}

// The second verse starts at the left end of line 2 and ends on line 3.
const PAGE = {
  lines: [
    createLine(1, 'banner', []),
    createLine(2, 'text', [3, 3, 1, 2]),
    createLine(3, 'text', [2, 1], true),
  ],
  verses: [createVerse('2:1', [2, 2]), createVerse('2:2', [2, 3])],
};

function createLayout(settings) {
  return layOutPage(PAGE, AREA, { ...DEFAULT_READER_PREFERENCES, pixelRatio: 2, ...settings });
}

test('the first word of a line is at its right end', () => {
  assert.equal(findItemAtPoint(createLayout(), { x: 200, y: 90 }).word.wordKey, '2:1:1');
});

test('a point in the gap between two items belongs to one of them', () => {
  const layout = createLayout();
  const { frame } = findWordItem(layout, '2:1:1');
  assert.equal(findItemAtPoint(layout, { x: frame.x - 0.01, y: 90 }).word.wordKey, '2:1:2');
});

for (const [name, point] of [
  ['on a banner', { x: 100, y: 30 }],
  ['beside a centred line', { x: 10, y: 150 }],
  ['above the page', { x: 100, y: -1 }],
  ['below the last line', { x: 100, y: 181 }],
]) {
  test(`a point ${name} has no item`, () => {
    assert.equal(findItemAtPoint(createLayout(), point), undefined);
  });
}

test('a word key finds the word, not the marker next to it', () => {
  assert.equal(findWordItem(createLayout(), '2:1:2').kind, 'word');
});

test('a centred line keeps its natural width', () => {
  const { spaceCount, scaleX } = createLayout().lines[2];
  assert.deepEqual({ spaceCount, scaleX }, { spaceCount: 1, scaleX: 1 });
});

test('a verse has one band on each of its lines', () => {
  const bands = listVerseBands(createLayout(), '2:2');
  assert.deepEqual(
    bands.map(({ frame }) => frame.y),
    [60, 120],
  );
});

test("a band covers only its own verse's part of a line", () => {
  const layout = createLayout();
  assert.deepEqual(listVerseBands(layout, '2:2')[0].frame, findWordItem(layout, '2:2:1').frame);
});

test('a smaller size setting scales the text in proportion, to the pixel', () => {
  const expectedFontSize = 0.75 * createLayout().fontSize;
  assert.ok(Math.abs(createLayout({ fontSize: 21 }).fontSize - expectedFontSize) < 0.5);
});

test('rounding the font size up to whole pixels does not enlarge it', () => {
  const pixelRatio = 2.625;
  const pixelCount = createLayout({ pixelRatio }).fontSize * pixelRatio;
  assert.ok(Math.ceil(pixelCount) - pixelCount < 0.001);
});
