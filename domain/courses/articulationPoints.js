/**
 * The 17 articulation points of Ibn al-Jazari, by number. Point 1 makes alif, waw and ya as long
 * vowels, and point 17 makes the ghunnah, which is not a letter.
 */
export const ARTICULATION_POINTS = {
  1: { area: 'space', letterIds: ['alif', 'waw', 'ya'] },
  2: { area: 'throat', letterIds: ['hamzah', 'ha'] },
  3: { area: 'throat', letterIds: ['ayn', 'hha'] },
  4: { area: 'throat', letterIds: ['ghayn', 'kha'] },
  5: { area: 'tongue', letterIds: ['qaf'] },
  6: { area: 'tongue', letterIds: ['kaf'] },
  7: { area: 'tongue', letterIds: ['jim', 'shin', 'ya'] },
  8: { area: 'tongue', letterIds: ['dad'] },
  9: { area: 'tongue', letterIds: ['lam'] },
  10: { area: 'tongue', letterIds: ['nun'] },
  11: { area: 'tongue', letterIds: ['ra'] },
  12: { area: 'tongue', letterIds: ['tta', 'dal', 'ta'] },
  13: { area: 'tongue', letterIds: ['sad', 'sin', 'zay'] },
  14: { area: 'tongue', letterIds: ['zza', 'dhal', 'tha'] },
  15: { area: 'lips', letterIds: ['fa'] },
  16: { area: 'lips', letterIds: ['ba', 'mim', 'waw'] },
  17: { area: 'nose', letterIds: [] },
};

export const POINT_NUMBERS = Object.keys(ARTICULATION_POINTS).map(Number);

/** Waw and ya give their points as consonants. */
export function getPointNumber(letterId) {
  return POINT_NUMBERS.findLast((number) =>
    ARTICULATION_POINTS[number].letterIds.includes(letterId),
  );
}
