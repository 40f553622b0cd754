import { availabilitySchema, tutorProfileSchema } from '@rehal/domain/schemas/tutors';
import { Router } from 'express';
import { requireUser } from '../../middleware/authentication.js';
import { acceptUpload } from '../../middleware/uploads.js';
import { parseInput } from '../../parseInput.js';
import { deletePhoto, saveCertificate, savePhoto } from '../../services/marketplace/tutorFiles.js';
import {
  findTutorProfile,
  saveAvailability,
  saveTutorProfile,
} from '../../services/marketplace/tutorProfiles.js';
import { serializeLessons } from './serializeLesson.js';
import { serializeAvailability, serializePrivateTutor } from './serializeTutor.js';

export function createTutorProfileRouter(context) {
  const router = Router();
  const acceptPhoto = acceptUpload({ kinds: ['image'] });
  const acceptCertificate = acceptUpload({ kinds: ['pdf', 'image'] });

  router.get('/me/tutor-profile', requireUser, async ({ user }, response) => {
    const profile = await findTutorProfile(context, user.id);
    response.json({ tutor: serializePrivateTutor(profile) });
  });

  router.put('/me/tutor-profile', requireUser, async ({ user, body }, response) => {
    const profile = await saveTutorProfile(context, user, parseInput(tutorProfileSchema, body));
    response.json({ tutor: serializePrivateTutor(profile) });
  });

  router.put('/me/tutor-profile/photo', requireUser, acceptPhoto, async (request, response) => {
    const profile = await savePhoto(context, request.user.id, request.upload);
    response.json({ tutor: serializePrivateTutor(profile) });
  });

  router.delete('/me/tutor-profile/photo', requireUser, async ({ user }, response) => {
    response.json({ tutor: serializePrivateTutor(await deletePhoto(context, user.id)) });
  });

  router.put(
    '/me/tutor-profile/certificate',
    requireUser,
    acceptCertificate,
    async ({ user, upload }, response) => {
      const profile = await saveCertificate(context, user.id, upload);
      response.json({ tutor: serializePrivateTutor(profile) });
    },
  );

  router.get('/me/availability', requireUser, async ({ user }, response) => {
    const profile = await findTutorProfile(context, user.id);
    response.json({ availability: serializeAvailability(profile) });
  });

  router.put('/me/availability', requireUser, async ({ user, body }, response) => {
    const schedule = parseInput(availabilitySchema, body);
    const { profile, affectedLessons } = await saveAvailability(context, user.id, schedule);
    response.json({
      availability: serializeAvailability(profile),
      affectedLessons: serializeLessons(affectedLessons, user.id),
    });
  });

  return router;
}
