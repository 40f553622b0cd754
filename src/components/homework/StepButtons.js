import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../kit';

/** Previous and Next through `stepCount` steps. `children` replace Next on the last step. */
export function StepButtons({ index, stepCount, onChange, children }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {index > 0 && (
        <Button variant="text" label={t('previous')} onPress={() => onChange(index - 1)} />
      )}
      {index < stepCount - 1 ? (
        <Button variant="tonal" label={t('next')} onPress={() => onChange(index + 1)} />
      ) : (
        children
      )}
    </ButtonRow>
  );
}
