import { getSurahRange } from '@rehal/domain/verseKeys';

const PLAYLIST_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';
const RECORDS = [
  { collection: 'bookmarks', key: '2', value: { verseKey: '2:255' } },
  { collection: 'playlists', key: PLAYLIST_ID, value: { name: 'Morning' } },
  { collection: 'playlistItems', key: `${PLAYLIST_ID}/1:1`, value: { order: 0 } },
];
const CONTENT_PARAMS = {
  articleId: 'ablution',
  collectionId: 'prophets',
  ranges: [getSurahRange(112)],
  surah: 92,
  unitId: 'qalqalah',
  verseKey: '113:1',
};

async function bookLesson(api, slot) {
  const { booking } = await api.post('/bookings', slot);
  await fetch(booking.checkoutUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outcome: 'approve' }),
  });
  return (await api.post(`/bookings/${booking.id}/confirm`)).booking.lessons[0];
}

/**
 * Prepares the signed-in parent's data, and returns a value for every route parameter except
 * `reportId`. A route ignores the ones that it does not read.
 */
export async function createRouteParams(api) {
  const { learners } = await api.get('/me/learners');
  const learner = learners.find(({ label }) => label === 'Maryam');
  const learnerId = learner.id;
  const updatedAt = new Date().toISOString();
  await api.post('/sync', { changes: RECORDS.map((record) => ({ ...record, updatedAt })) });

  const { homework } = await api.get(`/learners/${learnerId}/homework`);
  const assignment = homework.find(({ recordings }) => recordings.length > 0);
  const { lessons } = await api.get('/lessons', { learnerId, period: 'upcoming' });
  const [pastLesson] = (await api.get('/lessons', { learnerId, period: 'past' })).lessons;
  const [{ tutorId }] = lessons;
  const { slots } = await api.get(`/tutors/${tutorId}/slots`);
  const slot = { tutorId, startAt: slots[Math.floor(slots.length / 2)], durationMin: 30 };
  const { booking } = await api.post('/bookings', slot);
  const laterLesson = await bookLesson(api, { ...slot, startAt: slots.at(-1) });
  return {
    ...CONTENT_PARAMS,
    ...slot,
    learner,
    learnerId,
    assignmentId: assignment.id,
    bookingId: booking.id,
    lessonId: pastLesson.id,
    lessonIdsByRoute: { Call: lessons[0].id, Reschedule: laterLesson.id },
    playlistId: PLAYLIST_ID,
    recordingId: assignment.recordings[0].id,
    status: 'pending',
  };
}
