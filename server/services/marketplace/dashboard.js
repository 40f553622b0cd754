import { getEarningsMonth, summarizeEarnings } from '@rehal/domain/marketplace/earnings';
import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { DateTime } from 'luxon';
import { Op } from 'sequelize';
import { listUpcomingAmounts, sumLedgerByMonth } from './earnings.js';
import { listDetailedLessons } from './lessons.js';
import { findTutorProfile } from './tutorProfiles.js';

async function loadLessons(context, tutor, nextLessonId) {
  const now = DateTime.fromJSDate(context.clock.getNow(), { zone: tutor.tz });
  const dayStart = now.startOf('day').toJSDate();
  const dayEnd = now.endOf('day').toJSDate();
  const todayCondition = {
    tutorId: tutor.id,
    state: [...CONFIRMED_STATES, 'completed'],
    startAt: { [Op.between]: [dayStart, dayEnd] },
  };
  const where = nextLessonId ? { [Op.or]: [todayCondition, { id: nextLessonId }] } : todayCondition;
  const lessons = await listDetailedLessons(context, where);
  return {
    todayLessons: lessons.filter(({ startAt }) => startAt >= dayStart && startAt <= dayEnd),
    nextLesson: lessons.find(({ id }) => id === nextLessonId) ?? null,
  };
}

async function sumCurrentEarnings(context, { user, currency }, upcomingAmounts) {
  const where = { tutorId: user.id, month: getEarningsMonth(context.clock.getNow(), user.tz) };
  const amounts = [...(await sumLedgerByMonth(context, where)), ...upcomingAmounts];
  return summarizeEarnings(amounts, currency).totals.map((total) => ({
    currency: total.currency,
    earnedThisMonthMinor: total.earnedMinor,
    upcomingMinor: total.upcomingMinor,
  }));
}

export async function getDashboard(context, tutor) {
  const profile = await findTutorProfile(context, tutor.id);
  const upcomingAmounts = await listUpcomingAmounts(context, tutor);
  return {
    profile,
    ...(await loadLessons(context, tutor, upcomingAmounts[0]?.lessonId)),
    hasAvailability: profile.rules.length > 0,
    upcomingLessonCount: upcomingAmounts.length,
    earnings: await sumCurrentEarnings(context, profile, upcomingAmounts),
  };
}
