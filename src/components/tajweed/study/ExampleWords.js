import { StyleSheet } from 'react-native';
import { useCourseTypography } from '../../../hooks/tajweed/useCourseTypography';
import { DirectionView } from '../../kit';
import { QuranWord } from '../../quran/QuranWord';

const FONT_SIZE = 38;
const LARGE_FONT_SIZE = 48;

export function ExampleWords({ words, isLarge }) {
  const typography = useCourseTypography(isLarge ? LARGE_FONT_SIZE : FONT_SIZE);
  return (
    <DirectionView direction="rtl" style={styles.words}>
      {words.map((word) => (
        <QuranWord key={word.wordKey} word={word} typography={typography} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
