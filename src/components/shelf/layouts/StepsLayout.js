import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { useSections } from '../../../hooks/shelf/useSections';
import { SPACING } from '../../../theme';
import { Button, ButtonRow, ProgressBar, Screen } from '../../kit';
import { ArticleEnding } from '../ArticleEnding';
import { ArticleHeader } from '../ArticleHeader';
import { ArticleText } from '../ArticleText';
import { SectionPage } from './SectionPage';

function StepNavigation({ stepIndex, isLastStep, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('previous')}
        isDisabled={stepIndex === 0}
        onPress={() => onSelect(stepIndex - 1)}
      />
      <Button
        label={t(isLastStep ? 'done' : 'next')}
        onPress={() => (isLastStep ? navigation.goBack() : onSelect(stepIndex + 1))}
      />
    </ButtonRow>
  );
}

/** One section at a time, in order. Reaching the last one finishes the article. */
export function StepsLayout({ tracker }) {
  const { t } = useTranslation('shelf');
  const article = useArticle();
  const { sections, sectionIndex, selectSection } = useSections(tracker);
  const lastIndex = sections.length - 1;
  const isLastStep = sectionIndex === lastIndex;
  const stepLabel = t('article.step', { stepNumber: sectionIndex + 1, stepCount: sections.length });

  function handleSelect(stepIndex) {
    selectSection(stepIndex);
    if (stepIndex === lastIndex) tracker.markFinished();
  }

  return (
    <Screen
      isScrollable={false}
      header={<ArticleHeader title={article.title} subtitle={stepLabel} />}
      footer={
        <StepNavigation stepIndex={sectionIndex} isLastStep={isLastStep} onSelect={handleSelect} />
      }
    >
      <ProgressBar
        label={stepLabel}
        fraction={(sectionIndex + 1) / sections.length}
        style={styles.progress}
      />
      <SectionPage
        section={sections[sectionIndex]}
        header={
          <ArticleText role="heading" kind="heading" style={styles.title}>
            {sections[sectionIndex].title}
          </ArticleText>
        }
        footer={isLastStep && <ArticleEnding />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
