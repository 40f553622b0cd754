import { sanitizeFileName } from '../../src/utils/fileNames';

test.each([
  ['Week 1.pdf', 'Week 1.pdf'],
  ['../../quran.db', '__.._quran.db'],
  ['100% #1?.png', '100_ _1_.png'],
])('sanitizes %s to %s', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test('keeps the extension of a long name', () => {
  expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(56)}.pdf`);
});
