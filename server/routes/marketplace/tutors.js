import { slotQuerySchema } from '@rehal/domain/schemas/bookings';
import { pageQuerySchema } from '@rehal/domain/schemas/paging';
import { tutorSearchSchema } from '@rehal/domain/schemas/tutors';
import { Router } from 'express';
import { parseInput } from '../../parseInput.js';
import {
  getTutorDetails,
  listTutorReviews,
  listTutorSlots,
} from '../../services/marketplace/tutors.js';
import { searchTutors } from '../../services/marketplace/tutorSearch.js';
import { serializeReview, serializeSlots, serializeTutor } from './serializeTutor.js';

export function createTutorRouter(context) {
  const router = Router();

  router.get('/tutors', async ({ user, query }, response) => {
    const page = await searchTutors(context, user, parseInput(tutorSearchSchema, query));
    response.json({ ...page, tutors: page.tutors.map((tutor) => serializeTutor(context, tutor)) });
  });

  router.get('/tutors/:id', async ({ user, params }, response) => {
    const { reviews, viewer, ...tutor } = await getTutorDetails(context, user, params.id);
    response.json({
      tutor: { ...serializeTutor(context, tutor), reviews: reviews.map(serializeReview), viewer },
    });
  });

  router.get('/tutors/:id/slots', async ({ user, params, query }, response) => {
    const input = parseInput(slotQuerySchema, query);
    const { tz, slots, laterSlots } = await listTutorSlots(context, user, params.id, input);
    response.json({ tz, slots: serializeSlots(slots), laterSlots: serializeSlots(laterSlots) });
  });

  router.get('/tutors/:id/reviews', async ({ user, params, query }, response) => {
    const { cursor } = parseInput(pageQuerySchema, query);
    const { rows, nextCursor } = await listTutorReviews(context, user, params.id, cursor);
    response.json({ reviews: rows.map(serializeReview), nextCursor });
  });

  return router;
}
