import { listSearchIntervals } from '@rehal/domain/marketplace/timesOfDay';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { cast, col, literal, Op, where } from 'sequelize';
import { findPage } from '../../queries.js';
import { listBlockedUserIds } from './contacts.js';
import { selectNextSlotMs } from './slotIndex.js';

const RATING_ORDER = [
  ['ratingAvg', 'DESC NULLS LAST'],
  ['ratingCount', 'DESC'],
];
const SORT_ORDERS = {
  soonest: [[col('nextSlotMs'), 'ASC NULLS LAST'], ...RATING_ORDER],
  rating: RATING_ORDER,
  // Amounts in different currencies are not comparable: free tutors, then each currency in turn.
  price: [literal('rate30_minor > 0'), 'currency', 'rate30Minor', ...RATING_ORDER],
};

function matchListItem(columnName, item) {
  return where(cast(col(columnName), 'text'), Op.like, `%"${item}"%`);
}

/** Each word must occur in the name. Normalizing removes the wildcards of LIKE. */
export function matchTutorName(search) {
  const words = normalizeSearchText(search).split(' ');
  return { searchName: { [Op.and]: words.map((word) => ({ [Op.substring]: word })) } };
}

function matchPrice({ currency, minPriceMinor = 0, maxPriceMinor = Number.MAX_SAFE_INTEGER }) {
  return {
    rate30Minor: { [Op.between]: [minPriceMinor, maxPriceMinor] },
    // A free lesson is free in every currency.
    [Op.or]: [{ currency }, { rate30Minor: 0 }],
  };
}

function listProfileConditions(filters) {
  const { search, language, speciality = [], gender, verified, offersTrial, currency } = filters;
  return [
    { active: true, isSuspended: false },
    search && matchTutorName(search),
    language && { [Op.or]: language.map((code) => matchListItem('languages', code)) },
    ...speciality.map((name) => matchListItem('specialities', name)),
    gender && { gender },
    verified && { isVerified: true },
    offersTrial && { offersTrial },
    currency && matchPrice(filters),
  ].filter(Boolean);
}

/** Returns `{ tutors: [{ profile, nextSlotMs }], totalCount, nextCursor }`. `viewer` can be null. */
export async function searchTutors(context, viewer, filters) {
  const { TutorProfile } = context.database.models;
  const { weekday: weekdays, timeOfDay: timesOfDay, tz = viewer?.tz ?? 'UTC' } = filters;
  const now = context.clock.getNow();
  const nextSlotMs = selectNextSlotMs(listSearchIntervals({ weekdays, timesOfDay, tz, now }), now);

  const conditions = listProfileConditions(filters);
  if (weekdays || timesOfDay) conditions.push(where(nextSlotMs, Op.not, null));
  if (viewer) {
    conditions.push({ userId: { [Op.notIn]: await listBlockedUserIds(context, viewer.id) } });
  }

  // Whole profiles are loaded afterwards, so that the sort handles narrow rows.
  const { rows, nextCursor } = await findPage(TutorProfile, {
    attributes: ['userId', [nextSlotMs, 'nextSlotMs'], [literal('COUNT(*) OVER ()'), 'totalCount']],
    where: { [Op.and]: conditions },
    order: [...SORT_ORDERS[filters.sort], 'userId'],
    cursor: filters.cursor,
    raw: true,
  });
  const profiles = await TutorProfile.findAll({
    where: { userId: rows.map((row) => row.userId) },
    include: 'user',
  });
  const tutors = rows.map((row) => ({
    profile: profiles.find(({ userId }) => userId === row.userId),
    nextSlotMs: row.nextSlotMs,
  }));
  return { tutors, totalCount: rows[0]?.totalCount ?? 0, nextCursor };
}
