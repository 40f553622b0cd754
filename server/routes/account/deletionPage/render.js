import { readFileSync } from 'node:fs';
import { getRefundOutcome } from '@rehal/domain/accountDeletion';
import { APP_LANGUAGE_CODES, APP_LANGUAGES, DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import Mustache from 'mustache';
import { getLessonTextValues } from '../../../services/marketplace/lessonNotices.js';
import { renderNotice } from '../../../services/notices/renderNotice.js';
import { getTranslator } from '../../../translations.js';

const TEMPLATE = readFileSync(new URL('page.mustache', import.meta.url), 'utf8');
const LANGUAGE_LINKS = Object.entries(APP_LANGUAGES).map(([code, { nativeName }]) => ({
  code,
  nativeName,
}));

export function getPageLanguage(request) {
  if (APP_LANGUAGE_CODES.includes(request.query.lang)) return request.query.lang;
  return request.acceptsLanguages(APP_LANGUAGE_CODES) || DEFAULT_LANGUAGE;
}

/** Returns the `consequences` of `preview`, each a `{ subject, text }` formatted for `recipient`. */
export function describePreview({ cancellations, balances, hasLessonInProgress }, recipient) {
  const renderItem = (kind, values) =>
    renderNotice({ recipient, namespace: 'account', kind, values });
  const lessonItems = cancellations.map((cancellation) => {
    const { lesson } = cancellation;
    return renderItem('cancellation', {
      ...getLessonTextValues(lesson, recipient),
      amount: { amountMinor: lesson.priceMinor, currency: lesson.currency },
      context: getRefundOutcome(cancellation),
    });
  });
  const balanceItems = balances.map(({ balanceMinor, currency }) =>
    renderItem('balance', { amount: { amountMinor: balanceMinor, currency } }),
  );
  return { consequences: [...lessonItems, ...balanceItems], hasLessonInProgress };
}

/** `step` is "email", "code", "review" or "done". The template escapes every value. */
export function sendPage(request, response, { step, errorCode, ...values }) {
  const language = getPageLanguage(request);
  const text = getTranslator(language, 'account')('page', { returnObjects: true });
  const html = Mustache.render(TEMPLATE, {
    ...values,
    text,
    language,
    direction: APP_LANGUAGES[language].direction,
    languageLinks: LANGUAGE_LINKS,
    step: { [step]: true },
    errorMessage: errorCode && (text.errors[errorCode] ?? text.errors.unknown),
  });
  response.set('Cache-Control', 'no-store').send(html);
}
