import { useTranslation } from 'react-i18next';
import { useReportLabels } from '../../hooks/admin/useReportLabels';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Card, Column, Section, UserText } from '../kit';

/** `messages` are newest first, and are shown in the order in which they were sent. */
export function ReportedMessages({ report: { reporter, reportedUser }, messages }) {
  const { t } = useTranslation('messages');
  const { formatDateTime } = useLessonLabels();
  const { getPersonName } = useReportLabels();
  return (
    <Section title={t('title')}>
      <Card>
        {[...messages].reverse().map(({ id, senderId, text, createdAt }) => {
          const sender = senderId === reporter.id ? reporter : reportedUser;
          return (
            <Column key={id}>
              <AppText
                variant="captionStrong"
                color={sender === reporter ? 'mutedText' : 'warning'}
              >
                {joinDetails([getPersonName(sender), formatDateTime(createdAt)])}
              </AppText>
              <UserText selectable>{text}</UserText>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
