import { useTranslation } from 'react-i18next';
import { AppText } from '../kit';

/** Says in a footer that `form` has errors, because the invalid field can be out of view. */
export function InvalidFormHint({ form }) {
  const { t } = useTranslation('errors');
  if (form.submitCount === 0 || form.isValid) return null;
  return (
    <AppText isCentered variant="caption" color="danger">
      {t('invalid_input')}
    </AppText>
  );
}
