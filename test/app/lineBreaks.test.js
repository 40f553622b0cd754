import { addLineBreakOpportunities } from '../../src/utils/lineBreaks';

test.each([
  ['amina.hassan@example.com', ['amina', '.hassan', '@example', '.com']],
  ['quran-ws/quran-tajweed', ['quran-ws', '/quran-tajweed']],
  ['Saheeh International', ['Saheeh International']],
])('%s can wrap into %j', (text, expectedSegments) => {
  expect(addLineBreakOpportunities(text).split('\u200b')).toEqual(expectedSegments);
});
