import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { Icon, ListCard, ListRow, Row, Section } from '../kit';
import { GradeBadge } from './GradeBadge';

/** `lessons` are from a progress reply, oldest first. */
export function ProgressLessons({ lessons }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatVerseRange } = useVerseLabels();
  return (
    <Section title={t('progress.lessons')}>
      <ListCard>
        {[...lessons].reverse().map(({ lessonId, startAt, range, grade, canOpenReport }) => (
          <ListRow
            key={lessonId}
            title={formatVerseRange(range)}
            subtitle={formatDate(startAt, 'short')}
            trailing={
              <Row>
                <GradeBadge grade={grade} />
                {canOpenReport && <Icon name="chevron-forward" color="mutedText" />}
              </Row>
            }
            onPress={
              canOpenReport ? () => navigation.push('LessonReport', { lessonId }) : undefined
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
