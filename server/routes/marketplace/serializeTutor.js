import path from 'node:path';

/** Returns a path on this server. `profile` is null once the tutor has deleted the account. */
export function getPhotoUrl(profile) {
  if (!profile?.photoKey) return null;
  const fileName = path.basename(profile.photoKey);
  return `/api/tutors/${profile.userId}/photos/${fileName}`;
}

export function serializeSlots(slots) {
  return slots.map((slotMs) => new Date(slotMs).toISOString());
}

function serializeProfile(profile) {
  return {
    id: profile.userId,
    displayName: profile.user.displayName,
    photoUrl: getPhotoUrl(profile),
    bio: profile.bio,
    gender: profile.gender,
    languages: profile.languages,
    specialities: profile.specialities,
    tz: profile.tz,
    rate30Minor: profile.rate30Minor,
    rate45Minor: profile.rate45Minor,
    rate60Minor: profile.rate60Minor,
    currency: profile.currency,
    offersTrial: profile.offersTrial,
    isVerified: profile.isVerified,
    ijazah: profile.ijazah,
    isIjazahVerified: profile.ijazah !== '' && profile.ijazah === profile.verifiedIjazah,
    ratingAvg: profile.ratingAvg,
    ratingCount: profile.ratingCount,
    lessonCount: profile.lessonCount,
  };
}

/** The public view, in which a suspension looks like a pause. */
export function serializeTutor({ profile, nextSlotMs }) {
  return {
    ...serializeProfile(profile),
    active: profile.active && !profile.isSuspended,
    nextSlotAt: nextSlotMs ? new Date(nextSlotMs) : null,
  };
}

/** The view of the tutor and of administrators. */
export function serializePrivateTutor(profile) {
  return {
    ...serializeProfile(profile),
    active: profile.active,
    isSuspended: profile.isSuspended,
    payoutAccountId: profile.payoutAccountId,
    certificateStatus: profile.certificateStatus,
    certificateMimeType: profile.certificateMimeType,
    certificateNote: profile.certificateNote,
    createdAt: profile.createdAt,
  };
}

export function serializeAvailability(profile) {
  const { tz, rules, blockedDates, bufferMinutes, minNoticeMinutes } = profile;
  return { tz, rules, blockedDates, bufferMinutes, minNoticeMinutes };
}

/** A review is public, so it has the account holder's first name and nothing about the learner. */
export function serializeReview(lesson) {
  return {
    id: lesson.id,
    authorName: lesson.student.displayName?.split(' ')[0] ?? null,
    rating: lesson.rating,
    comment: lesson.ratingComment,
    createdAt: lesson.ratedAt,
  };
}
