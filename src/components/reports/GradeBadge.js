import { useTranslation } from 'react-i18next';
import { Badge, Column } from '../kit';

const GRADE_TONES = { excellent: 'primary', good: 'primary', pass: 'accent', repeat: 'warning' };

export function GradeBadge({ grade }) {
  const { t } = useTranslation('reports');
  return (
    <Column>{grade && <Badge label={t(`grades.${grade}`)} tone={GRADE_TONES[grade]} />}</Column>
  );
}
