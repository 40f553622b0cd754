import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

// The ISO 639-1 codes that have a translated name.
export const TUTOR_LANGUAGES = [
  'ar',
  'en',
  'ur',
  'id',
  'fr',
  'bn',
  'de',
  'es',
  'fa',
  'ha',
  'hi',
  'ms',
  'ps',
  'ru',
  'so',
  'sw',
  'tr',
];

export function useTutorLabels() {
  const { t } = useTranslation('tutors');
  const { formatMoney, formatNumber } = useFormatters();
  const getLanguageName = (code) => t(`languages.${code}`, code.toUpperCase());
  const getTutorName = (tutor) => tutor.displayName ?? t('unnamedTutor');
  return {
    getLanguageName,
    getTutorName,
    /** The same shape as a lesson's other person. */
    getTutorPerson: (tutor) => ({ id: tutor.id, name: getTutorName(tutor), tz: tutor.tz }),
    formatLanguages: (codes) => codes.map(getLanguageName).join(t('listSeparator')),
    formatPrice: (amountMinor, currency) =>
      amountMinor === 0 ? t('free') : formatMoney(amountMinor, currency),
    formatRating: (rating) =>
      formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
  };
}
