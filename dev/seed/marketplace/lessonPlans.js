import { DAYS_PER_WEEK } from '@rehal/domain/time';
import { DateTime } from 'luxon';
import { TUTORS } from './people.js';

const RATED_LESSON_INTERVAL_DAYS = 4;

// Newest first. The newest is not rated yet, and can still be reported.
const MARYAM_LESSONS = [
  {
    tutorNote: 'A lovely reading of Al-Falaq. Practise the bounce of the qalqalah at each stop.',
    privateNote: 'Tires after twenty minutes. Start with the new verses.',
  },
  { tutorNote: 'An-Nas is secure now. Hold the ghunnah for two full counts.', rating: 5 },
  { tutorNote: 'Good progress on An-Nas. Keep the letter sin light.', rating: 5 },
  {
    tutorNote: 'Al-Ikhlas from memory with no prompts. Well done, Maryam!',
    rating: 5,
    ratingComment: 'My daughter looks forward to her lesson all week.',
  },
  { tutorNote: 'We worked on the difference between qaf and kaf.', rating: 5 },
  { tutorNote: 'A confident first lesson. We read Al-Fatihah together.', rating: 5 },
];

function getLocalTime({ tz }, now, dayOffset, hour) {
  const dayStart = DateTime.fromJSDate(now, { zone: tz }).startOf('day');
  return dayStart.plus({ days: dayOffset }).set({ hour }).toJSDate();
}

function getLaterHour(now, hours) {
  return DateTime.fromJSDate(now, { zone: 'utc' }).startOf('hour').plus({ hours }).toJSDate();
}

/** `profiles` are in the order of TUTORS. Each tutor has its own hour, so no lessons overlap. */
export function planRatedLessons(profiles, { adults }, now) {
  return profiles.flatMap((profile, tutorIndex) =>
    TUTORS[tutorIndex].ratings.map((rating, index) => ({
      profile,
      learner: adults[(tutorIndex + index + 1) % adults.length],
      startAt: getLocalTime(
        { tz: 'utc' },
        now,
        -1 - index * RATED_LESSON_INTERVAL_DAYS,
        8 + tutorIndex,
      ),
      durationMin: index % 2 === 0 ? 60 : 45,
      speciality: profile.specialities[0],
      rating,
      ratingComment: TUTORS[tutorIndex].reviews[index],
      tutorNote: index === 0 ? null : 'Steady progress. Read today’s passage aloud once a day.',
    })),
  );
}

export function planAminaLessons(profile, { maryam, yusuf, adults }, now) {
  const [hafsa, zaynab, ruqayya] = adults;
  const pastLessons = MARYAM_LESSONS.map((columns, weekIndex) => ({
    learner: maryam,
    startAt: getLocalTime(profile, now, -2 - weekIndex * DAYS_PER_WEEK, 19),
    ...columns,
  }));
  const upcomingLessons = [
    { learner: zaynab, startAt: getLaterHour(now, 2) },
    {
      learner: hafsa,
      startAt: getLaterHour(now, 3),
      durationMin: 60,
      speciality: 'hifz',
      goalNote: 'Al-Mulk',
    },
    { learner: ruqayya, startAt: getLocalTime(profile, now, 2, 20), durationMin: 45 },
    {
      learner: yusuf,
      startAt: getLocalTime(profile, now, 3, 18),
      speciality: null,
      goalNote: 'Yusuf is six and knows about half of the letters.',
    },
    {
      learner: hafsa,
      startAt: getLocalTime(profile, now, 7, 10),
      durationMin: 60,
      speciality: 'hifz',
    },
  ];
  const defaults = { profile, durationMin: 30, speciality: 'tajweed' };
  return [...pastLessons, ...upcomingLessons].map((plan) => ({ ...defaults, ...plan }));
}

export function planReportedLesson(profile, { adults }, now) {
  const startAt = getLocalTime(profile, now, -2, 19);
  return { profile, learner: adults[0], startAt, durationMin: 30 };
}
