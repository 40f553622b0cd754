import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountRow, AppText, Card, Section } from '../kit';
import { CancellationPolicy } from './CancellationPolicy';

function StudentReceipt({ lesson }) {
  const { t } = useTranslation('lessons');
  const { formatDate } = useFormatters();
  const { reference, paidAt, amountMinor, currency, refundedMinor, refundedAt } = lesson.receipt;
  const refundLabel = refundedAt
    ? t('receipt.refundedOn', { date: formatDate(refundedAt, 'full') })
    : t('receipt.refundPending');
  return (
    <>
      <AmountRow
        label={t('receipt.paidOn', { date: formatDate(paidAt, 'full') })}
        amountMinor={amountMinor}
        currency={currency}
      />
      {refundedMinor > 0 && (
        <AmountRow label={refundLabel} amountMinor={refundedMinor} currency={currency} />
      )}
      <AppText selectable variant="caption" color="mutedText">
        {t('receipt.reference', { reference })}
      </AppText>
      {lesson.state === 'booked' && <CancellationPolicy lesson={lesson} />}
    </>
  );
}

function TutorReceipt({ lesson: { priceMinor, feeMinor, refundedMinor, currency } }) {
  const { t } = useTranslation('lessons');
  const isRefunded = refundedMinor > 0;
  return (
    <>
      <AmountRow label={t('receipt.price')} amountMinor={priceMinor} currency={currency} />
      {isRefunded && (
        <AmountRow
          label={t('receipt.refundedToStudent')}
          amountMinor={-refundedMinor}
          currency={currency}
        />
      )}
      {!isRefunded && feeMinor > 0 && (
        <>
          <AmountRow label={t('receipt.fee')} amountMinor={-feeMinor} currency={currency} />
          <AmountRow
            label={t('receipt.earning')}
            amountMinor={priceMinor - feeMinor}
            currency={currency}
          />
        </>
      )}
    </>
  );
}

/** For a lesson that is paid or free. */
export function LessonReceipt({ lesson }) {
  const { t } = useTranslation('lessons');
  const PaidReceipt = lesson.role === 'tutor' ? TutorReceipt : StudentReceipt;
  return (
    <Section title={t('receipt.title')}>
      <Card>
        {lesson.priceMinor > 0 ? (
          <PaidReceipt lesson={lesson} />
        ) : (
          <AmountRow
            label={t(lesson.isTrial ? 'tutors:freeTrial' : 'receipt.free')}
            amountMinor={0}
            currency={lesson.currency}
          />
        )}
      </Card>
    </Section>
  );
}
