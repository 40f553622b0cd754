import { useTranslation } from 'react-i18next';
import { useCourseLanguage } from '../../../data/courses';
import { Notice } from '../../kit';

export function LanguageNotice() {
  const { t, i18n } = useTranslation('courses');
  if (useCourseLanguage() === i18n.language) return null;
  return <Notice tone="accent" icon="language" message={t('englishOnly')} />;
}
