import {
  adminTutorQuerySchema,
  payoutSchema,
  suspensionSchema,
  verificationSchema,
} from '@rehal/domain/schemas/trust';
import { Router } from 'express';
import { sendStoredFile } from '../../fileStorage.js';
import { requireAdministrator } from '../../middleware/authentication.js';
import { parseInput } from '../../parseInput.js';
import {
  getAdminTutorDetails,
  listAdminTutorPage,
  recordPayout,
  reviewCertificate,
  setTutorSuspended,
} from '../../services/marketplace/tutorAdministration.js';
import { findCertificate } from '../../services/marketplace/tutorFiles.js';
import { serializePrivateTutor } from './serializeTutor.js';

function serializeAdminTutor({ profile, balances }) {
  return { ...serializePrivateTutor(profile), email: profile.user.email, balances };
}

export function createAdminTutorRouter(context) {
  const router = Router();
  router.use('/admin/tutors', requireAdministrator);

  async function sendTutorDetails(response, tutorId) {
    const { payouts, upcomingLessonCount, ...tutor } = await getAdminTutorDetails(context, tutorId);
    response.json({ tutor: serializeAdminTutor(tutor), payouts, upcomingLessonCount });
  }

  router.get('/admin/tutors', async ({ query }, response) => {
    const page = await listAdminTutorPage(context, parseInput(adminTutorQuerySchema, query));
    const tutors = page.tutors.map(serializeAdminTutor);
    response.json({ ...page, tutors });
  });

  router.get('/admin/tutors/:id', ({ params }, response) => sendTutorDetails(response, params.id));

  router.get('/admin/tutors/:id/certificate', async ({ params }, response) => {
    sendStoredFile(context, response, await findCertificate(context, params.id));
  });

  router.post('/admin/tutors/:id/verification', async ({ params, body }, response) => {
    await reviewCertificate(context, params.id, parseInput(verificationSchema, body));
    await sendTutorDetails(response, params.id);
  });

  router.post('/admin/tutors/:id/suspension', async ({ params, body }, response) => {
    await setTutorSuspended(context, params.id, parseInput(suspensionSchema, body));
    await sendTutorDetails(response, params.id);
  });

  router.post('/admin/tutors/:id/payouts', async ({ params, body }, response) => {
    await recordPayout(context, params.id, parseInput(payoutSchema, body));
    await sendTutorDetails(response.status(201), params.id);
  });

  return router;
}
