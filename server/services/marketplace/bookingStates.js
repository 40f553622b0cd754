import { Op } from 'sequelize';
import { notifyParticipants } from './lessonNotices.js';
import { listDetailedLessons } from './lessons.js';
import { updateSlotIndex } from './slotIndex.js';

/** Returns the booking's lessons, or null when its state was not pending_payment. */
async function endHold(context, bookingId, { bookingState, lessonState }, transaction) {
  const { Booking, Lesson } = context.database.models;
  const [updatedCount] = await Booking.update(
    { state: bookingState, checkoutUrl: null, expiresAt: null },
    { where: { id: bookingId, state: 'pending_payment' }, transaction },
  );
  if (updatedCount === 0) return null;
  await Lesson.update({ state: lessonState }, { where: { bookingId }, transaction });
  return listDetailedLessons(context, { bookingId }, transaction);
}

/** Returns the booked lessons, or null when the hold has already ended. */
export async function markBookingConfirmed(context, bookingId, transaction) {
  const states = { bookingState: 'confirmed', lessonState: 'booked' };
  const lessons = await endHold(context, bookingId, states, transaction);
  if (!lessons) return null;
  const values = { startTimes: lessons.map((lesson) => lesson.startAt) };
  await notifyParticipants(context, lessons[0], { kind: 'lessonBooked', values }, transaction);
  return lessons;
}

export async function expireBooking(context, bookingId, transaction) {
  const states = { bookingState: 'expired', lessonState: 'expired' };
  const lessons = await endHold(context, bookingId, states, transaction);
  if (lessons) await updateSlotIndex(context, lessons[0], transaction);
}

export async function expireUnpaidBookings(context) {
  const { database, clock } = context;
  const where = { expiresAt: { [Op.lte]: clock.getNow() } };
  for (const { id } of await database.models.Booking.findAll({ attributes: ['id'], where })) {
    await database.runTransaction((transaction) => expireBooking(context, id, transaction));
  }
}
