import { getDayNumber } from '@rehal/domain/hifz/days';
import { createProgressCalculator } from '@rehal/domain/hifz/progress';
import { formatSurahKey, getLearnerKey, listVerseStates } from '@rehal/domain/hifz/records';
import { HIFZ_PLANS_COLLECTION, HIFZ_VERSES_COLLECTION } from '@rehal/domain/sync/collections/hifz';
import { SURAH_NUMBERS } from '@rehal/domain/verseKeys';
import { listUserRecords } from '../account/records.js';

function createPartitions(learnerKey, records) {
  const recordsByKey = Object.fromEntries(records.map((record) => [record.key, record]));
  // Verses are looked up by their whole key, so every surah can share one object.
  return Object.fromEntries(
    SURAH_NUMBERS.map((surah) => [formatSurahKey(learnerKey, surah), recordsByKey]),
  );
}

/** Omits the surahs that the learner has not begun. */
function mapStatusesBySurah(source) {
  const entries = SURAH_NUMBERS.map((surah) => [
    surah,
    listVerseStates(source, { surah }).map(({ status }) => status),
  ]);
  return Object.fromEntries(
    entries.filter(([, statuses]) => statuses.some((status) => status !== 'new')),
  );
}

/** The learner's progress as of the account's last sync, or null when there is no plan. */
export async function getProgress(context, learner, { correctedAtByVerseKey }) {
  const { id: userId, tz } = await learner.getUser();
  const learnerKey = getLearnerKey(learner.id, userId);
  const listRecords = ({ name }) =>
    listUserRecords(context, { userId, collection: name, keyPrefix: `${learnerKey}/` });

  const plan = (await listRecords(HIFZ_PLANS_COLLECTION))[0]?.value;
  if (!plan) return null;
  const partitions = createPartitions(learnerKey, await listRecords(HIFZ_VERSES_COLLECTION));
  const today = getDayNumber(context.clock.getNow(), tz);
  const source = { learnerKey, partitions, correctedAtByVerseKey, today };
  const { verseCount, knownCount, finishDay, streams } = createProgressCalculator(
    plan,
    source,
  )(partitions);
  const statusesBySurah = mapStatusesBySurah(source);
  return { plan, verseCount, knownCount, finishDay, streams, statusesBySurah };
}
