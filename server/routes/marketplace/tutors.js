import { slotQuerySchema } from '@rehal/domain/schemas/bookings';
import { pageQuerySchema } from '@rehal/domain/schemas/paging';
import { tutorSearchSchema } from '@rehal/domain/schemas/tutors';
import { Router } from 'express';
import { sendStoredFile } from '../../fileStorage.js';
import { parseInput } from '../../parseInput.js';
import { findPhoto } from '../../services/marketplace/tutorFiles.js';
import {
  getTutorDetails,
  listTutorReviews,
  listTutorSlots,
} from '../../services/marketplace/tutors.js';
import { searchTutors } from '../../services/marketplace/tutorSearch.js';
import { serializeReview, serializeSlots, serializeTutor } from './serializeTutor.js';

// A new photo gets a new URL.
const PHOTO_CACHE_CONTROL = 'private, max-age=31536000, immutable';

export function createTutorRouter(context) {
  const router = Router();

  router.get('/tutors', async ({ user, query }, response) => {
    const page = await searchTutors(context, user, parseInput(tutorSearchSchema, query));
    response.json({ ...page, tutors: page.tutors.map(serializeTutor) });
  });

  router.get('/tutors/:id', async ({ user, params }, response) => {
    const { reviews, viewer, ...tutor } = await getTutorDetails(context, user, params.id);
    response.json({
      tutor: { ...serializeTutor(tutor), reviews: reviews.map(serializeReview), viewer },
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

  router.get('/tutors/:id/photos/:fileName', async ({ params }, response) => {
    const photo = await findPhoto(context, params.id, params.fileName);
    sendStoredFile(context, response.set('Cache-Control', PHOTO_CACHE_CONTROL), photo);
  });

  return router;
}
