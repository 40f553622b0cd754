import { MINUTE_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AmountRow, AppText, Card, Column, Divider, ProgressBar, Row, Section } from '../kit';
import { LessonStatusBadge } from '../lessons/LessonStatusBadge';

const ATTENDANCE_FIELDS = ['tutorPresentMs', 'studentPresentMs', 'mediaConnectedMs'];

function AttendanceBar({ label, minutes, durationMin }) {
  const { formatDuration } = useFormatters();
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText>{label}</AppText>
        </Column>
        <AppText variant="bodyStrong">{formatDuration(minutes)}</AppText>
      </Row>
      <ProgressBar label={label} fraction={minutes / durationMin} />
    </Column>
  );
}

export function ReportedLesson({ lesson }) {
  const { t } = useTranslation('admin');
  const { formatDuration } = useFormatters();
  const { formatDateTime } = useLessonLabels();
  const { startAt, durationMin, priceMinor, refundedMinor, currency } = lesson;
  return (
    <Section title={t('reports.lesson')}>
      <Card>
        <Row isWrapping>
          <AppText variant="bodyStrong">
            {joinDetails([formatDateTime(startAt), formatDuration(durationMin)])}
          </AppText>
          <LessonStatusBadge lesson={lesson} />
        </Row>
        {ATTENDANCE_FIELDS.map((field) => (
          <AttendanceBar
            key={field}
            label={t(`reports.attendance.${field}`)}
            minutes={Math.min(durationMin, Math.round(lesson[field] / MINUTE_MS))}
            durationMin={durationMin}
          />
        ))}
        <Divider />
        <AmountRow
          label={t('lessons:receipt.price')}
          amountMinor={priceMinor}
          currency={currency}
        />
        {refundedMinor > 0 && (
          <AmountRow
            label={t('lessons:receipt.refundedToStudent')}
            amountMinor={refundedMinor}
            currency={currency}
          />
        )}
      </Card>
    </Section>
  );
}
