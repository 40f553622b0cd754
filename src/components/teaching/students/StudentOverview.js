import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useZoneCityName } from '../../../data/cities';
import { useLastLessonText } from '../../../hooks/reports/useLastLessonText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../utils/joinDetails';
import { AppText, Avatar, Column, ListCard, ListRow, Row } from '../../kit';

export function StudentOverview({ student }) {
  const { t } = useTranslation('teaching');
  const { navigate } = useNavigation();
  const { formatTime } = useFormatters();
  const { learner, account, attendedLessonCount } = student;
  const lastLessonText = useLastLessonText(learner.id);
  const city = useZoneCityName(account.tz);
  const localTime = formatTime(useServerNow(MINUTE_MS), account.tz);
  const name = student.name ?? t('lessons:deletedAccount');
  return (
    <>
      <Row gap="md">
        <Avatar size="huge" name={name} />
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText color="mutedText">
            {joinDetails([
              learner.isChild && t('students.child'),
              t('students.lessonCount', { count: attendedLessonCount }),
            ])}
          </AppText>
        </Column>
      </Row>
      <ListCard>
        <ListRow
          icon="trending-up"
          title={t('lessons:home.progress')}
          subtitle={lastLessonText}
          onPress={() => navigate('Progress', { learnerId: learner.id })}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t('messages:messagePerson', { name: account.displayName ?? name })}
          subtitle={t('students.localTime', { time: localTime, city })}
          onPress={() => navigate('Thread', { studentId: account.id })}
        />
      </ListCard>
    </>
  );
}
