import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../kit';

/** Appears when any of `articles` is shown in English instead of the app language. */
export function UntranslatedNotice({ articles }) {
  const { t, i18n } = useTranslation('shelf');
  if (articles.every(({ language }) => language === i18n.language)) return null;
  return <Notice tone="accent" icon="language" message={t('shownInEnglish')} />;
}

export function AuthorshipNotice() {
  const { t } = useTranslation('shelf');
  return (
    <AppText isCentered variant="caption" color="mutedText">
      {t('authorship')}
    </AppText>
  );
}
