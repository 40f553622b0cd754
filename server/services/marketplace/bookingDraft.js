import { getLessonPrice } from '@rehal/domain/marketplace/tutors';
import { listWeeklyStarts } from '@rehal/domain/marketplace/weeklyRepeats';
import { QueryTypes } from 'sequelize';
import { createNotFoundError } from '../../errors.js';
import { findOrCreateLearner, findOwnLearner } from './learners.js';
import { listUpcomingLessonTimes } from './slots.js';

// The number of statements that a booking runs under the write lock limits the booking rate. Model
// finders would run seven for this one, because on SQLite they also read each table's definition.
const PARTIES_QUERY = `
  SELECT profile.user_id AS "profile.userId", profile.active AS "profile.active",
    is_suspended AS "profile.isSuspended", is_verified AS "profile.isVerified",
    offers_trial AS "profile.offersTrial", currency AS "profile.currency",
    rate30_minor AS "profile.rate30Minor", rate45_minor AS "profile.rate45Minor",
    rate60_minor AS "profile.rate60Minor", photo_key AS "profile.photoKey",
    profile.tz AS "profile.tz", CAST(rules AS TEXT) AS "profile.rules",
    CAST(blocked_dates AS TEXT) AS "profile.blockedDates",
    buffer_minutes AS "profile.bufferMinutes", min_notice_minutes AS "profile.minNoticeMinutes",
    tutor.id AS "tutor.id", tutor.display_name AS "tutor.displayName", tutor.tz AS "tutor.tz",
    learner.id AS "learner.id", learner.user_id AS "learner.userId",
    learner.label AS "learner.label", learner.is_child AS "learner.isChild",
    EXISTS (
      SELECT 1 FROM blocks WHERE blocker_id IN (:tutorId, :studentId)
        AND blocked_id IN (:tutorId, :studentId)
    ) AS "isBlocked"
  FROM tutor_profiles AS profile
  JOIN users AS tutor ON tutor.id = profile.user_id
  LEFT JOIN learners AS learner
    ON learner.id = :learnerId AND learner.user_id = :studentId AND learner.removed_at IS NULL
  WHERE profile.user_id = :tutorId`;

/** Returns plain objects. `learner` is null unless `learnerId` is a stored learner of the student. */
async function readParties({ database }, replacements, transaction) {
  const options = { type: QueryTypes.SELECT, nest: true, replacements, transaction };
  const [row] = await database.sequelize.query(PARTIES_QUERY, options);
  if (!row) throw createNotFoundError('TutorProfile');
  const { profile, tutor, learner, isBlocked } = row;
  return {
    tutor,
    profile: {
      ...profile,
      isVerified: Boolean(profile.isVerified),
      rules: JSON.parse(profile.rules),
      blockedDates: JSON.parse(profile.blockedDates),
    },
    learner: learner.id && { ...learner, isChild: Boolean(learner.isChild) },
    isBlocked: Boolean(isBlocked),
  };
}

/** Returns null when the request names its learner by label. */
function getLearnerId({ studentId, learnerId, learnerLabel }) {
  return learnerId ?? (learnerLabel ? null : studentId);
}

function resolveLearner(context, request, transaction) {
  const { studentId, learnerLabel: label, isChild } = request;
  const learnerId = getLearnerId(request);
  return learnerId
    ? findOwnLearner(context, studentId, learnerId, transaction)
    : findOrCreateLearner(context, studentId, { label, isChild }, transaction);
}

/** Returns the booking request with everything that checking and storing it needs. */
export async function createBookingDraft(context, request, transaction) {
  const { tutorId, studentId } = request;
  const ids = { tutorId, studentId, learnerId: getLearnerId(request) };
  const parties = await readParties(context, ids, transaction);
  return {
    ...request,
    ...parties,
    learner: parties.learner ?? (await resolveLearner(context, request, transaction)),
    upcomingLessons: await listUpcomingLessonTimes(context, [tutorId, studentId], transaction),
    starts: listWeeklyStarts({ ...request, tutorTz: parties.profile.tz }),
    priceMinor: getLessonPrice(parties.profile, request),
  };
}
