import { gradeWord, isSearch } from '@rehal/domain/courses/exercises';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCourseTypography } from '../../../hooks/tajweed/useCourseTypography';
import { useHasSpareHeight } from '../../../hooks/useHasSpareHeight';
import { MIN_TARGET_SIZE, TONES, useTheme } from '../../../theme';
import { Badge } from '../../kit';
import { QuranWord } from '../../quran/QuranWord';
import { WordFlow } from '../../quran/WordFlow';
import { GRADES } from './grades';

const FONT_SIZE = 38;
// Leaves room for the options on a short screen.
const COMPACT_FONT_SIZE = 30;

function SearchedWord({
  word,
  typography,
  attempt: { exercise, response, isCorrect, chooseItem },
}) {
  const { t } = useTranslation('courses');
  const { colors } = useTheme();
  const isChosen = response.includes(word.wordKey);
  const grade = isCorrect !== null && GRADES[gradeWord(exercise, response, word.wordKey)];
  return (
    <QuranWord
      role="checkbox"
      aria-checked={isChosen}
      word={word}
      typography={typography}
      highlight={isChosen ? 'active' : undefined}
      onPress={() => chooseItem(word.wordKey)}
      style={[styles.searchedWord, grade && { backgroundColor: colors[TONES[grade.tone].fill] }]}
    >
      {grade && <Badge icon={grade.icon} tone={grade.tone} label={t(grade.labelKey)} />}
    </QuranWord>
  );
}

/** The verse of an exercise, without Tajweed colours, which would give the answer away. */
export function ExerciseVerse({ attempt }) {
  const fontSize = useHasSpareHeight() ? FONT_SIZE : COMPACT_FONT_SIZE;
  const typography = useCourseTypography(fontSize, { showTajweed: false });
  const { exercise } = attempt;

  function renderWord(word) {
    if (isSearch(exercise))
      return <SearchedWord word={word} typography={typography} attempt={attempt} />;
    const highlight = word.wordKey === exercise.span.wordKey ? 'active' : undefined;
    return <QuranWord word={word} typography={typography} highlight={highlight} />;
  }

  return (
    <WordFlow
      isCentered
      verses={[exercise.verse]}
      typography={typography}
      renderWord={renderWord}
    />
  );
}

const styles = StyleSheet.create({
  searchedWord: { minWidth: MIN_TARGET_SIZE, margin: 2 },
});
