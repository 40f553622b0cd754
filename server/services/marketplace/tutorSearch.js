import { listSearchIntervals } from '@rehal/domain/marketplace/timesOfDay';
import { MAX_COUNTED_TUTORS } from '@rehal/domain/marketplace/tutors';
import { clampNumber } from '@rehal/domain/numbers';
import { literal, Op, where } from 'sequelize';
import { findPage, PAGE_SIZE } from '../../queries.js';
import { listBlockedUserIds } from './contacts.js';
import { selectNextSlotMs, selectTutorIdsFreeBefore } from './nextSlotSql.js';
import { listProfileConditions } from './tutorConditions.js';

// `slotSearch` is `{ intervals, now }`: the times at which the viewer wants a lesson.

// A larger sample takes longer to read, and leaves fewer of the other tutors to sort.
const SAMPLED_TUTORS_PER_ROW = 16;
const MAX_SAMPLE_SIZE = 5000;
const UNLISTED_ATTRIBUTES = ['rules', 'blockedDates'];
const RATING_ORDER = [
  ['ratingAvg', 'DESC NULLS LAST'],
  ['ratingCount', 'DESC'],
];

function getSortOrder(sort, slotSearch) {
  const leadingOrders = {
    soonest: [[selectNextSlotMs(slotSearch), 'ASC NULLS LAST']],
    rating: [],
    // Amounts in different currencies are not comparable: free tutors, then each currency in turn.
    price: [literal('rate30_minor > 0'), 'currency', 'rate30Minor'],
  };
  return [...leadingOrders[sort], ...RATING_ORDER, 'userId'];
}

function matchRows(rows) {
  return { userId: rows.map(({ userId }) => userId) };
}

async function listConditions(context, viewer, filters, slotSearch) {
  const conditions = listProfileConditions(filters);
  if (filters.weekday || filters.timeOfDay) {
    conditions.push(where(selectNextSlotMs(slotSearch), Op.not, null));
  }
  if (viewer) {
    conditions.push({ userId: { [Op.notIn]: await listBlockedUserIds(context, viewer.id) } });
  }
  return conditions;
}

/** The rows up to the end of the page at `cursor`, and one that tells whether a page follows. */
function countRequiredRows(cursor = 0) {
  return cursor + PAGE_SIZE + 1;
}

/** How many of the best-rated tutors a search reads first. */
function getSampleSize({ sort, cursor }) {
  if (sort !== 'soonest') return MAX_COUNTED_TUTORS;
  const sampleSize = SAMPLED_TUTORS_PER_ROW * countRequiredRows(cursor);
  return clampNumber(sampleSize, MAX_COUNTED_TUTORS, MAX_SAMPLE_SIZE);
}

/**
 * Matches every tutor who can be among the soonest up to the page at `cursor`, so that the others
 * need not be sorted. Rating breaks ties, so only an earlier slot displaces one of `bestRatedRows`.
 */
function matchSoonestCandidates(bestRatedRows, slotSearch, cursor) {
  const rowCount = countRequiredRows(cursor);
  const soonestRows = bestRatedRows
    .filter(({ nextSlotMs }) => nextSlotMs !== null)
    .sort((first, second) => first.nextSlotMs - second.nextSlotMs)
    .slice(0, rowCount);
  if (soonestRows.length < rowCount) return {};
  const earlierIds = selectTutorIdsFreeBefore(slotSearch, soonestRows.at(-1).nextSlotMs);
  return { [Op.or]: [matchRows(soonestRows), { userId: { [Op.in]: earlierIds } }] };
}

/** Returns conditions that give the same page as `conditions` from fewer rows. */
function narrowConditions(conditions, bestRatedRows, { sort, cursor }, slotSearch) {
  if (bestRatedRows.length < MAX_COUNTED_TUTORS) return [matchRows(bestRatedRows)];
  // An index has each of the other orders.
  if (sort !== 'soonest') return conditions;
  return [...conditions, matchSoonestCandidates(bestRatedRows, slotSearch, cursor)];
}

async function loadTutors({ database }, rows, slotSearch) {
  const include = [[selectNextSlotMs(slotSearch), 'nextSlotMs']];
  const profiles = await database.models.TutorProfile.findAll({
    attributes: { include, exclude: UNLISTED_ATTRIBUTES },
    where: matchRows(rows),
    include: { association: 'user', attributes: ['id', 'displayName'] },
  });
  return rows
    .map((row) => profiles.find(({ userId }) => userId === row.userId))
    .map((profile) => ({ profile, nextSlotMs: profile.get('nextSlotMs') }));
}

/** Returns `{ tutors: [{ profile, nextSlotMs }], totalCount, nextCursor }`. `viewer` can be null. */
export async function searchTutors(context, viewer, filters) {
  const { TutorProfile } = context.database.models;
  const { weekday: weekdays, timeOfDay: timesOfDay, tz = viewer?.tz ?? 'UTC' } = filters;
  const now = context.clock.getNow();
  const slotSearch = { intervals: listSearchIntervals({ weekdays, timesOfDay, tz, now }), now };
  const conditions = await listConditions(context, viewer, filters, slotSearch);

  const bestRatedRows = await TutorProfile.findAll({
    attributes: ['userId', [selectNextSlotMs(slotSearch), 'nextSlotMs']],
    where: { [Op.and]: conditions },
    order: getSortOrder('rating', slotSearch),
    limit: getSampleSize(filters),
    raw: true,
  });
  const { rows, nextCursor } = await findPage(TutorProfile, {
    attributes: ['userId'],
    where: { [Op.and]: narrowConditions(conditions, bestRatedRows, filters, slotSearch) },
    order: getSortOrder(filters.sort, slotSearch),
    cursor: filters.cursor,
    raw: true,
  });
  const tutors = await loadTutors(context, rows, slotSearch);
  const totalCount = Math.min(bestRatedRows.length, MAX_COUNTED_TUTORS);
  return { tutors, totalCount, nextCursor };
}
