import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../kit';

/** Previous and Next through `stepCount` steps. `children` replace Next on the last step. */
export function StepButtons({ index, stepCount, onChange, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      {index > 0 && (
        <Button variant="text" label={t('previous')} onPress={() => onChange(index - 1)} />
      )}
      <Column isFlexible>
        {index < stepCount - 1 ? (
          <Button variant="tonal" label={t('next')} onPress={() => onChange(index + 1)} />
        ) : (
          children
        )}
      </Column>
    </Row>
  );
}
