import { requestCodeSchema, verifyCodeSchema } from '@rehal/domain/schemas/account';
import { Router, urlencoded } from 'express';
import { ApiError } from '../../../errors.js';
import { limitRequestsByAddress } from '../../../middleware/rateLimits.js';
import { parseInput } from '../../../parseInput.js';
import { deleteAccount, previewDeletion } from '../../../services/account/deletion.js';
import {
  issueDeletionToken,
  verifyDeletionToken,
} from '../../../services/account/deletionTokens.js';
import { findUserWithCode, sendSignInCode } from '../../../services/account/signInCodes.js';
import { describePreview, getPageLanguage, sendPage } from './render.js';

const MAX_FORM_SIZE = '4kb';

/** A mistyped code can be typed again. After any other refusal the user starts over. */
function handlePageError(error, request, response, next) {
  if (!(error instanceof ApiError)) return next(error);
  const isCodeMistyped = error.code === 'code_incorrect' || Boolean(error.fields?.code);
  return sendPage(request, response.status(error.status), {
    step: isCodeMistyped ? 'code' : 'email',
    errorCode: isCodeMistyped ? 'code_incorrect' : error.code,
    email: request.body?.email,
  });
}

/** Deletes an account from a browser, without the app and without JavaScript. */
export function createDeletionPageRouter(context) {
  const router = Router();
  const readForm = [
    limitRequestsByAddress(context.settings.signInRequestsPerMinute),
    urlencoded({ limit: MAX_FORM_SIZE }),
  ];

  router.get('/delete-account{/:step}', (request, response) => {
    sendPage(request, response, { step: 'email' });
  });

  router.post('/delete-account/code', readForm, async (request, response) => {
    const { email } = parseInput(requestCodeSchema, request.body);
    await sendSignInCode(context, { email, appLang: getPageLanguage(request) });
    sendPage(request, response, { step: 'code', email });
  });

  router.post('/delete-account/review', readForm, async (request, response) => {
    const user = await findUserWithCode(context, parseInput(verifyCodeSchema, request.body));
    const preview = await previewDeletion(context, user.id);
    sendPage(request, response, {
      step: 'review',
      email: user.email,
      token: await issueDeletionToken(context, user.id),
      ...describePreview(preview, { ...user.get(), appLang: getPageLanguage(request) }),
    });
  });

  router.post('/delete-account/done', readForm, async (request, response) => {
    await deleteAccount(context, await verifyDeletionToken(context, request.body?.token));
    sendPage(request, response, { step: 'done' });
  });

  router.use(handlePageError);
  return router;
}
