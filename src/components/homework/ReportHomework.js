import { useTranslation } from 'react-i18next';
import { ListCard, Section } from '../kit';
import { AssignmentRow } from './AssignmentRow';

export function ReportHomework({ report: { homework } }) {
  const { t } = useTranslation('homework');
  if (homework.length === 0) return null;
  return (
    <Section title={t('title')}>
      <ListCard>
        {homework.map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} />
        ))}
      </ListCard>
    </Section>
  );
}
