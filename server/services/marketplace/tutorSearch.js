import { listSearchIntervals } from '@rehal/domain/marketplace/timesOfDay';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { cast, col, literal, Op, where } from 'sequelize';
import { findPage } from '../../queries.js';
import { listBlockedUserIds } from './contacts.js';
import { selectNextSlotMs } from './slotIndex.js';

const UNLISTED_ATTRIBUTES = ['rules', 'blockedDates'];
const RATING_ORDER = [
  ['ratingAvg', 'DESC NULLS LAST'],
  ['ratingCount', 'DESC'],
];

function getSortOrder(sort, nextSlotMs) {
  const leadingOrders = {
    soonest: [[nextSlotMs, 'ASC NULLS LAST']],
    rating: [],
    // Amounts in different currencies are not comparable: free tutors, then each currency in turn.
    price: [literal('rate30_minor > 0'), 'currency', 'rate30Minor'],
  };
  return [...leadingOrders[sort], ...RATING_ORDER, 'userId'];
}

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

  // Whole profiles and their next slots are loaded afterwards, for one page only.
  const { rows, nextCursor } = await findPage(TutorProfile, {
    attributes: ['userId', [literal('COUNT(*) OVER ()'), 'totalCount']],
    where: { [Op.and]: conditions },
    order: getSortOrder(filters.sort, nextSlotMs),
    cursor: filters.cursor,
    raw: true,
  });
  const profiles = await TutorProfile.findAll({
    attributes: { include: [[nextSlotMs, 'nextSlotMs']], exclude: UNLISTED_ATTRIBUTES },
    where: { userId: rows.map((row) => row.userId) },
    include: { association: 'user', attributes: ['id', 'displayName'] },
  });
  const tutors = rows
    .map((row) => profiles.find(({ userId }) => userId === row.userId))
    .map((profile) => ({ profile, nextSlotMs: profile.get('nextSlotMs') }));
  return { tutors, totalCount: rows[0]?.totalCount ?? 0, nextCursor };
}
