import { getRefundOutcome } from '@rehal/domain/accountDeletion';
import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { ListCard, ListRow, Notice, Section } from '../kit';
import { ExportRow } from './ExportRow';
import { TopicList } from './TopicList';

const TOPICS = [
  { name: 'removed', icon: 'trash-outline', tone: 'danger' },
  { name: 'kept', icon: 'receipt-outline', tone: 'neutral' },
];

function CancellationRow({ lesson, refundMinor }) {
  const { t } = useTranslation('account');
  const { formatMoney } = useFormatters();
  const { formatDateTime, getOtherPerson } = useLessonLabels();
  const outcome = getRefundOutcome({ lesson, role: lesson.role, refundMinor });
  const amount = formatMoney(lesson.priceMinor, lesson.currency);
  return (
    <ListRow
      icon={outcome === 'forfeited' ? 'alert-circle-outline' : 'calendar-outline'}
      tone={outcome === 'forfeited' ? 'warning' : 'primary'}
      title={t(`deletion.refunds.${outcome}`, { amount })}
      subtitle={joinDetails([getOtherPerson(lesson).name, formatDateTime(lesson.startAt)])}
    />
  );
}

export function DeletionPreview({ preview: { cancellations, balances, hasLessonInProgress } }) {
  const { t } = useTranslation('account');
  const { formatMoney } = useFormatters();
  return (
    <>
      {hasLessonInProgress && (
        <Notice tone="warning" icon="videocam" message={t('errors.lesson_in_progress')} />
      )}
      {balances.map(({ balanceMinor, currency }) => (
        <Notice
          key={currency}
          tone="accent"
          icon="wallet"
          title={t('deletion.balanceTitle', { amount: formatMoney(balanceMinor, currency) })}
          message={t('deletion.balanceMessage')}
        />
      ))}
      {cancellations.length > 0 && (
        <Section title={t('deletion.cancellations')}>
          <ListCard>
            {cancellations.map((cancellation) => (
              <CancellationRow key={cancellation.lesson.id} {...cancellation} />
            ))}
          </ListCard>
        </Section>
      )}
      <TopicList keyPrefix="deletion" topics={TOPICS} />
      <ListCard>
        <ExportRow />
      </ListCard>
    </>
  );
}
