import { useNavigation } from '@react-navigation/native';
import { canJoinLesson } from '@rehal/domain/marketplace/lessons';
import { getEpochMs, MINUTE_MS, MINUTES_PER_DAY } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { useLessonNow } from '../../hooks/lessons/useLessonNow';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, Avatar, Button, Column, HeroCard, Row, Touchable } from '../kit';
import { JoinButton } from './JoinButton';

/** `children` are shown above the button. */
export function NextLessonHero({ lesson, children }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { formatDuration } = useFormatters();
  const { formatLessonTime, getLessonTitle, getOtherPerson } = useLessonLabels();
  const nowMs = useLessonNow();
  const { name, photoUrl } = getOtherPerson(lesson);
  const openLesson = () => navigation.navigate('LessonDetail', { lessonId: lesson.id });

  function getCaption() {
    const leadMinutes = Math.ceil((getEpochMs(lesson.startAt) - nowMs) / MINUTE_MS);
    if (leadMinutes <= 0) return t('hero.started');
    if (leadMinutes >= MINUTES_PER_DAY) return t('hero.next');
    return t('hero.startsIn', { duration: formatDuration(leadMinutes) });
  }

  return (
    <HeroCard>
      <AppText variant="caption" color="onHeroMuted" style={styles.caption}>
        {getCaption()}
      </AppText>
      <Touchable onPress={openLesson}>
        <Row gap="md">
          {!hasLargeText && <Avatar name={name} photoUrl={photoUrl} />}
          <Column isFlexible>
            <AppText variant="header" color="onHero">
              {getLessonTitle(lesson)}
            </AppText>
            <AppText variant="caption" color="onHeroMuted">
              {joinDetails([
                formatLessonTime(lesson),
                lesson.role === 'student' && lesson.learnerLabel,
              ])}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      {children}
      {canJoinLesson(lesson, nowMs) ? (
        <JoinButton variant="gold" lesson={lesson} />
      ) : (
        <Button variant="gold" label={t('viewLesson')} onPress={openLesson} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  caption: { textTransform: 'uppercase' },
});
