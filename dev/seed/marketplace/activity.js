import { getEarningsMonth } from '@rehal/domain/marketplace/earnings';
import { addMinutes } from '@rehal/domain/time';

const MESSAGES = [
  {
    role: 'student',
    ageMinutes: 1500,
    text: 'Assalamu alaikum. Could Yusuf start with you too? He is six.',
  },
  {
    role: 'tutor',
    ageMinutes: 1440,
    text: 'Wa alaikum assalam. Of course! Thirty minutes is plenty at his age.',
  },
  { role: 'student', ageMinutes: 1400, text: 'Thank you, I have booked his first lesson.' },
  {
    role: 'tutor',
    ageMinutes: 45,
    text: 'Lovely. Please ask Maryam to read Al-Falaq once before we meet.',
  },
];

/** The student has not read the last message. */
export async function seedThread({ database, clock }, participantIds, transaction) {
  const { Message, Thread } = database.models;
  const thread = await Thread.create(participantIds, { transaction });
  const rows = MESSAGES.map(({ role, ageMinutes, text }) => ({
    threadId: thread.id,
    senderId: thread[`${role}Id`],
    text,
    createdAt: addMinutes(clock.getNow(), -ageMinutes),
  }));
  const messages = await Message.bulkCreate(rows, { transaction });
  await thread.update(
    { lastMessageId: messages.at(-1).id, studentUnreadCount: 1 },
    { transaction },
  );
}

export async function seedProblemReport({ database }, lesson, transaction) {
  await database.models.ProblemReport.create(
    {
      reporterId: lesson.studentId,
      reportedUserId: lesson.tutorId,
      lessonId: lesson.id,
      reason: 'technical',
      details: 'The sound kept cutting out, and I could not follow most of the lesson.',
      createdAt: lesson.completedAt,
    },
    { transaction },
  );
}

/** Pays out what the tutor earned before this month. */
export async function seedPayout(
  { database, clock },
  { userId: tutorId, tz, currency },
  transaction,
) {
  const { LedgerEntry } = database.models;
  const createdAt = clock.getNow();
  const month = getEarningsMonth(createdAt, tz);
  const earnings = await LedgerEntry.findAll({ where: { tutorId, kind: 'earning' }, transaction });
  const amountMinor = earnings
    .filter((entry) => entry.month < month)
    .reduce((sum, entry) => sum + entry.amountMinor, 0);
  const reference = `Bank transfer ${month}`;
  await LedgerEntry.create(
    { kind: 'payout', tutorId, amountMinor, currency, month, reference, createdAt },
    { transaction },
  );
}
