import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getServerNowMs } from '../../../store/serverClock';
import { AppText, Avatar, Badge, Card, Column, Row, UserText } from '../../kit';
import { ServerAudioBar } from './AudioBar';
import { VERDICT_ICONS } from './verdictIcons';

export function FeedbackCard({ recording }) {
  const { t } = useTranslation('homework');
  const { formatRelativeDay } = useFormatters();
  const { assignment, verdict, replyText, replyAudio, reviewedAt } = recording;
  const tutorName = assignment.tutorName ?? t('feedback.tutor');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={tutorName} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{tutorName}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatRelativeDay(reviewedAt, getServerNowMs())}
          </AppText>
        </Column>
        <Badge {...VERDICT_ICONS[verdict]} label={t(`statuses.${verdict}`)} />
      </Row>
      {replyText && <UserText>{replyText}</UserText>}
      {replyAudio && <ServerAudioBar audio={replyAudio} playLabel={t('player.playReply')} />}
    </Card>
  );
}
