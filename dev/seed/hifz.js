import { getDayNumber, getIsoDate } from '@rehal/domain/hifz/days';
import { DEFAULT_PLAN } from '@rehal/domain/hifz/plan';
import {
  encodeVerseChanges,
  formatDayKey,
  formatPlanKey,
  formatSurahKey,
} from '@rehal/domain/hifz/records';
import { applyGrade } from '@rehal/domain/hifz/scheduling';
import {
  HIFZ_DAYS_COLLECTION,
  HIFZ_MILESTONES_COLLECTION,
  HIFZ_PLANS_COLLECTION,
  HIFZ_VERSES_COLLECTION,
} from '@rehal/domain/sync/collections/hifz';
import {
  getSurahRange,
  getVerseCount,
  listVerseKeys,
  parseVerseKey,
  SURAH_NUMBERS,
} from '@rehal/domain/verseKeys';
import { saveUserValues } from '../../server/services/account/records.js';
import { findOrCreateTestUser } from './testUsers.js';

const COMPLETED_SURAHS = SURAH_NUMBERS.filter((surah) => surah >= 93).reverse();
const LEARNED_VERSE_KEYS = [
  ...COMPLETED_SURAHS.map(getSurahRange),
  { firstVerseKey: '92:1', lastVerseKey: '92:12' },
].flatMap(listVerseKeys);
const LEARNING_VERSE_KEYS = ['92:13', '92:14', '92:15'];
const FORGOTTEN_VERSE_KEYS = ['92:6', '92:7', '92:10'];
const HEARD_RANGES = [
  { firstVerseKey: '112:1', lastVerseKey: '114:6' },
  { firstVerseKey: '92:1', lastVerseKey: '92:4' },
];
const DAY_COUNT = Math.ceil(LEARNED_VERSE_KEYS.length / DEFAULT_PLAN.dailyTarget);

/** Learns a verse on `learnedDay`, and revises it on each day that it is due before `today`. */
function simulateVerse(verseKey, learnedDay, today) {
  let state = applyGrade({ status: 'new' }, 'good', learnedDay);
  while (state.dueDay < today) state = applyGrade(state, 'good', state.dueDay);
  if (FORGOTTEN_VERSE_KEYS.includes(verseKey)) state = applyGrade(state, 'again', today - 1);
  return { ...parseVerseKey(verseKey), state };
}

function buildCollections(learnerKey, today) {
  const startDay = today - DAY_COUNT;
  const learned = LEARNED_VERSE_KEYS.map((verseKey, index) =>
    simulateVerse(verseKey, startDay + Math.floor(index / DEFAULT_PLAN.dailyTarget), today),
  );
  const learning = LEARNING_VERSE_KEYS.map((verseKey) => ({
    ...parseVerseKey(verseKey),
    state: { status: 'learning' },
  }));
  const milestones = learned
    .filter(({ surah, verse }) => verse === getVerseCount(surah))
    .map(({ surah, state }) => [
      formatSurahKey(learnerKey, surah),
      { achievedAt: `${getIsoDate(state.learnedDay)}T17:00:00Z` },
    ]);
  const days = Array.from({ length: DAY_COUNT }, (_, index) => [
    formatDayKey(learnerKey, startDay + index),
    true,
  ]);
  const plan = { ...DEFAULT_PLAN, startDate: getIsoDate(startDay) };
  return {
    [HIFZ_PLANS_COLLECTION.name]: { [formatPlanKey(learnerKey)]: plan },
    [HIFZ_VERSES_COLLECTION.name]: encodeVerseChanges(learnerKey, [...learned, ...learning]),
    [HIFZ_MILESTONES_COLLECTION.name]: Object.fromEntries(milestones),
    [HIFZ_DAYS_COLLECTION.name]: Object.fromEntries(days),
  };
}

/** Maryam is working backwards through juz 30, and has reached the middle of Al-Layl. */
export async function seedHifz(context) {
  const { HifzConfirmation, Learner } = context.database.models;
  const now = context.clock.getNow();
  const { id: userId, tz } = await findOrCreateTestUser(context, 'parent');
  const { id: tutorId } = await findOrCreateTestUser(context, 'tutor');
  const { id: learnerId } = await Learner.findOne({ where: { userId, label: 'Maryam' } });
  const collections = buildCollections(learnerId, getDayNumber(now, tz));
  const confirmations = HEARD_RANGES.map((range) => ({
    learnerId,
    tutorId,
    ...range,
    heardAt: now,
  }));
  await context.database.runTransaction(async (transaction) => {
    for (const [collection, valuesByKey] of Object.entries(collections)) {
      await saveUserValues(context, { userId, collection, valuesByKey }, transaction);
    }
    await HifzConfirmation.bulkCreate(confirmations, { transaction });
  });
}
