import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Card, Column, Row } from '../kit';

function Figure({ value, label }) {
  const { formatNumber } = useFormatters();
  return (
    <Column isFlexible accessible>
      <AppText isCentered variant="title" color="primary">
        {formatNumber(value)}
      </AppText>
      <AppText isCentered variant="caption" color="mutedText">
        {label}
      </AppText>
    </Column>
  );
}

export function ProgressFigures({ progress }) {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <Row>
        <Figure value={progress.resolvedCorrectionCount} label={t('fixed')} />
        <Figure value={progress.openCorrectionCount} label={t('toPractise')} />
      </Row>
    </Card>
  );
}
