import { getEarningsMonth } from '@rehal/domain/marketplace/earnings';
import { CONFIRMED_STATES } from '@rehal/domain/marketplace/lessons';
import { DateTime } from 'luxon';
import { Op } from 'sequelize';
import { summarizeTutorEarnings } from './earnings.js';
import { listDetailedLessons } from './lessons.js';
import { findTutorProfile } from './tutorProfiles.js';

function listTodayLessons(context, tutor) {
  const now = DateTime.fromJSDate(context.clock.getNow(), { zone: tutor.tz });
  return listDetailedLessons(context, {
    tutorId: tutor.id,
    state: [...CONFIRMED_STATES, 'completed'],
    startAt: { [Op.between]: [now.startOf('day').toJSDate(), now.endOf('day').toJSDate()] },
  });
}

function findNextLesson({ database }, tutorId) {
  const options = { where: { tutorId, state: CONFIRMED_STATES }, order: ['startAt'] };
  return database.models.Lesson.scope('withDetails').findOne(options);
}

function selectCurrentEarnings({ totals, months }, currentMonth) {
  const summaries = months.filter(({ month }) => month === currentMonth);
  return totals.map(({ currency, upcomingMinor }) => ({
    currency,
    earnedThisMonthMinor:
      summaries.find((summary) => summary.currency === currency)?.earnedMinor ?? 0,
    upcomingMinor,
  }));
}

export async function getDashboard(context, tutor) {
  const profile = await findTutorProfile(context, tutor.id);
  const [todayLessons, nextLesson, summary] = await Promise.all([
    listTodayLessons(context, tutor),
    findNextLesson(context, tutor.id),
    summarizeTutorEarnings(context, profile),
  ]);
  return {
    profile,
    todayLessons,
    nextLesson,
    hasAvailability: profile.rules.length > 0,
    upcomingLessonCount: summary.upcomingLessonCount,
    earnings: selectCurrentEarnings(summary, getEarningsMonth(context.clock.getNow(), tutor.tz)),
  };
}
