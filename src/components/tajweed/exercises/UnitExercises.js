import { isSearch } from '@rehal/domain/courses/exercises';
import { EXERCISE_COUNT } from '@rehal/domain/courses/progress';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useExerciseAttempt } from '../../../hooks/tajweed/useExerciseAttempt';
import { useExerciseText } from '../../../hooks/tajweed/useExerciseText';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useHasSpareHeight } from '../../../hooks/useHasSpareHeight';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { AppText, Button, Card, Column, Notice, Row } from '../../kit';
import { UnitLayout } from '../courses/UnitLayout';
import { CourseText } from '../study/CourseText';
import { Glyphs } from '../study/Glyphs';
import { ChoiceOptions } from './ChoiceOptions';
import { ExerciseVerse } from './ExerciseVerse';
import { SoundHint } from './SoundHint';
import { VersePractice } from './VersePractice';

const GLYPHS_FONT_SIZE = 64;
// Leaves room for the options on a short screen.
const COMPACT_GLYPHS_FONT_SIZE = 46;
// Continue replaces Check under the finger, so a double tap would skip the feedback.
const MIN_FEEDBACK_DURATION_MS = 400;

function QuestionCard({ attempt, prompt, glyphs, sound }) {
  const { formatVerseRange } = useVerseLabels();
  const { type, verse } = attempt.exercise;
  const fontSize = useHasSpareHeight() ? GLYPHS_FONT_SIZE : COMPACT_GLYPHS_FONT_SIZE;
  const Prompt = type === 'quiz' ? CourseText : AppText;
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Prompt role="heading" variant="header">
            {prompt}
          </Prompt>
        </Column>
        {sound && <SoundHint {...sound} />}
      </Row>
      {glyphs && <Glyphs text={glyphs} fontSize={fontSize} color="primary" style={styles.glyphs} />}
      {verse && (
        <>
          <ExerciseVerse attempt={attempt} />
          <AppText isCentered variant="caption" color="mutedText">
            {formatVerseRange({ firstVerseKey: verse.verseKey })}
          </AppText>
        </>
      )}
    </Card>
  );
}

function ExerciseFooter({
  attempt: { exercise, response, isCorrect, checkResponse, advanceExercise },
  explanation,
}) {
  const { t } = useTranslation('courses');
  const canAdvance = useDebouncedValue(isCorrect !== null, MIN_FEEDBACK_DURATION_MS);
  if (isCorrect === null) {
    return (
      <Button
        label={t('exercise.check')}
        isDisabled={response.length === 0}
        onPress={checkResponse}
      />
    );
  }
  return (
    <>
      <ScrollView nestedScrollEnabled persistentScrollbar style={styles.feedback}>
        <Notice
          tone={isCorrect ? 'primary' : 'warning'}
          icon={isCorrect ? 'checkmark-circle' : 'bulb'}
          title={t(isCorrect ? 'exercise.correct' : 'exercise.incorrect')}
          message={explanation}
          MessageText={exercise.type === 'quiz' ? CourseText : AppText}
        />
      </ScrollView>
      <Button label={t('common:continue')} isDisabled={!canAdvance} onPress={advanceExercise} />
    </>
  );
}

/** `onFinish` receives the number of correct answers. */
export function UnitExercises({ unit, verses, onFinish }) {
  const { t } = useTranslation('courses');
  const attempt = useExerciseAttempt({ definitions: unit.exercises, verses, onFinish });
  const { exercise, exerciseIndex } = attempt;
  const { prompt, glyphs, sound, explanation, describeOption } = useExerciseText(exercise);
  return (
    <UnitLayout
      key={exerciseIndex}
      unit={unit}
      stepIndex={unit.pages.length + exerciseIndex}
      footer={<ExerciseFooter attempt={attempt} explanation={explanation} />}
    >
      <Row>
        <AppText variant="captionStrong" color="mutedText" style={styles.caption}>
          {t('exercise.title')}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {t('position', { number: exerciseIndex + 1, total: EXERCISE_COUNT })}
        </AppText>
      </Row>
      <QuestionCard attempt={attempt} prompt={prompt} glyphs={glyphs} sound={sound} />
      {!isSearch(exercise) && <ChoiceOptions attempt={attempt} describeOption={describeOption} />}
      {exercise.verse && <VersePractice verse={exercise.verse} />}
    </UnitLayout>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, textTransform: 'uppercase' },
  glyphs: { alignSelf: 'center' },
  // A long explanation scrolls, so that the question stays in view on a small phone.
  feedback: { maxHeight: 184 },
});
