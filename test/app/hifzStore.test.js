import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_PLAN, JUZ_NUMBERS } from '@rehal/domain/hifz/plan';
import { createPriorState } from '@rehal/domain/hifz/scheduling';
import { savePlan, saveVerseChanges } from '../../src/store/hifz';
import { loadRecords } from '../../src/store/records';

const TODAY = 20_819;
const SOURCE = {
  learnerKey: '3f0e1c52-7b1d-4c57-9a55-0f6a8f1f2b10',
  correctedAtByVerseKey: {},
  today: TODAY,
};
const ALL_KNOWN_PLAN = {
  ...DEFAULT_PLAN,
  scope: 'quran',
  known: { juzNumbers: JUZ_NUMBERS, surahs: [] },
};
const SURAH_108_CHANGES = [1, 2, 3].map((verse) => ({
  surah: 108,
  verse,
  state: createPriorState(TODAY),
}));

async function readStorage() {
  return new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadRecords('account');
});

test('a learner who knows the whole Quran takes less than 1 MB of storage', async () => {
  await savePlan(SOURCE, ALL_KNOWN_PLAN);
  const storedText = [...(await readStorage())].join();
  expect(storedText).toContain('/2/286"');
  expect(storedText.length).toBeLessThan(1_000_000);
});

test("marking a verse in a whole-Quran plan writes only its surah's item", async () => {
  await savePlan(SOURCE, ALL_KNOWN_PLAN);
  const previousItems = await readStorage();
  saveVerseChanges(SOURCE, [{ surah: 67, verse: 1, state: { status: 'learning' } }]);
  const changedItems = [...(await readStorage())].filter(
    ([key, text]) => previousItems.get(key) !== text,
  );
  expect(changedItems.map(([key]) => key)).toEqual([expect.stringMatching(/hifzVerses\/.+\/67$/)]);
});

test('a surah that is completed twice earns one milestone', () => {
  expect(saveVerseChanges(SOURCE, SURAH_108_CHANGES)).toEqual([108]);
  saveVerseChanges(SOURCE, [{ surah: 108, verse: 1, state: { status: 'new' } }]);
  expect(saveVerseChanges(SOURCE, SURAH_108_CHANGES)).toEqual([]);
});
