import { bookingSchema } from '@rehal/domain/schemas/bookings';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import { createBooking } from '../../services/marketplace/bookings.js';
import { renderBookingCalendar } from '../../services/marketplace/calendar.js';
import { confirmBooking, getOwnBookingDetails } from '../../services/marketplace/checkout.js';
import { readIdempotencyKey } from './readIdempotencyKey.js';
import { serializeLessons } from './serializeLesson.js';

function serializeBooking({ booking, lessons }) {
  return {
    id: booking.id,
    state: booking.state,
    checkoutUrl: booking.checkoutUrl,
    amountMinor: booking.amountMinor,
    currency: booking.currency,
    expiresAt: booking.expiresAt,
    lessons: serializeLessons(lessons, booking.studentId),
  };
}

export function createBookingRouter(context) {
  const router = Router();

  router.post('/bookings', requireUser, async (request, response) => {
    const input = parseInput(bookingSchema, request.body);
    const idempotencyKey = readIdempotencyKey(request);
    const details = await createBooking(context, request.user, input, idempotencyKey);
    response.status(201).json({ booking: serializeBooking(details) });
  });

  router.get('/bookings/:id', requireUser, async ({ user, params }, response) => {
    const details = await getOwnBookingDetails(context, user.id, params.id);
    response.json({ booking: serializeBooking(details) });
  });

  router.post('/bookings/:id/confirm', requireUser, async ({ user, params }, response) => {
    const details = await confirmBooking(context, user.id, params.id);
    response.json({ booking: serializeBooking(details) });
  });

  router.get('/bookings/:id/calendar.ics', requireUser, async ({ user, params }, response) => {
    const calendar = await renderBookingCalendar(context, user, params.id);
    response.attachment('rehal-lessons.ics').send(calendar);
  });

  return router;
}
