import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getServerNowMs } from '../../../store/serverClock';
import { AdaptiveColumn, AdaptiveRow, AppText, Avatar, Badge, Card, UserText } from '../../kit';
import { ServerAudioBar } from './AudioBar';
import { VERDICT_ICONS } from './verdictIcons';

export function FeedbackCard({ recording }) {
  const { t } = useTranslation('homework');
  const { formatRelativeDay } = useFormatters();
  const { assignment, verdict, replyText, replyAudio, reviewedAt } = recording;
  const tutorName = assignment.tutorName ?? t('feedback.tutor');
  return (
    <Card>
      <AdaptiveRow gap="md">
        <Avatar name={tutorName} />
        <AdaptiveColumn>
          <AppText variant="bodyStrong">{tutorName}</AppText>
          <AppText variant="caption" color="mutedText">
            {formatRelativeDay(reviewedAt, getServerNowMs())}
          </AppText>
        </AdaptiveColumn>
        <Badge {...VERDICT_ICONS[verdict]} label={t(`statuses.${verdict}`)} />
      </AdaptiveRow>
      {replyText && <UserText>{replyText}</UserText>}
      {replyAudio && <ServerAudioBar audio={replyAudio} playLabel={t('player.playReply')} />}
    </Card>
  );
}
