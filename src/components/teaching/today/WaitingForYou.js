import { useTranslation } from 'react-i18next';
import { useWaitingRows } from '../../../hooks/teaching/useWaitingRows';
import { ListCard, ListRow, Section } from '../../kit';

export function WaitingForYou() {
  const { t } = useTranslation('teaching');
  const rows = useWaitingRows();
  if (rows.length === 0) return null;
  return (
    <Section title={t('waiting.title')}>
      <ListCard>
        {rows.map((rowProps) => (
          <ListRow key={rowProps.icon} {...rowProps} />
        ))}
      </ListCard>
    </Section>
  );
}
