import { useTranslation } from 'react-i18next';
import { useRuleLabels } from '../../hooks/tajweed/useRuleLabels';
import { AppText, Badge, Column, Row } from '../kit';

/** What to do with a PassageList, and the legend of its tinted words. */
export function Instructions({ text, focusRuleId }) {
  const { t } = useTranslation('homework');
  const { getRuleName } = useRuleLabels();
  return (
    <Column gap="sm">
      <AppText color="mutedText">{text}</AppText>
      {focusRuleId && (
        <Row>
          <Badge
            tone="audio"
            icon="locate-outline"
            label={t('focusLegend', { rule: getRuleName(focusRuleId) })}
          />
        </Row>
      )}
    </Column>
  );
}
