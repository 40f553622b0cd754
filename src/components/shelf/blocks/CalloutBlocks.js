import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TONES, useTheme } from '../../../theme';
import { AppText, Column, Icon, Row } from '../../kit';
import { ArticleText } from '../ArticleText';
import { ListBlock } from './ListBlock';

function Callout({ title, icon, tone, children }) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <Column gap="sm" style={[styles.callout, { backgroundColor: colors[fill] }]}>
      {title && (
        <Row>
          <Icon name={icon} color={text} />
          <AppText role="heading" variant="bodyStrong" color={text} style={styles.title}>
            {title}
          </AppText>
        </Row>
      )}
      {children}
    </Column>
  );
}

export function NoteBlock({ title, text }) {
  return (
    <Callout title={title} icon="information-circle-outline" tone="accent">
      <ArticleText kind="secondary">{text}</ArticleText>
    </Callout>
  );
}

export function LessonBlock({ text }) {
  const { t } = useTranslation('shelf');
  return (
    <Callout title={t('article.lesson')} icon="bulb-outline" tone="accent">
      <ArticleText>{text}</ArticleText>
    </Callout>
  );
}

export function QuestionsBlock({ items }) {
  const { t } = useTranslation('shelf');
  return (
    <Callout title={t('article.questions')} icon="chatbubbles-outline" tone="primary">
      <ListBlock isNumbered items={items} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  callout: { padding: SPACING.lg, borderRadius: RADIUS.card },
  title: { flexShrink: 1 },
});
