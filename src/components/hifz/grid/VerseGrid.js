import { StyleSheet } from 'react-native';
import { Row } from '../../kit';
import { VerseCell } from './VerseCell';

/** Each of `states` has a `verse` and a `status`. `heardVerses` is a Set of verse numbers. */
export function VerseGrid({ states, heardVerses, selection, onPress }) {
  return (
    <Row isWrapping style={styles.grid}>
      {states.map(({ verse, status }) => (
        <VerseCell
          key={verse}
          verse={verse}
          status={status}
          isHeard={heardVerses.has(verse)}
          isSelected={
            Boolean(selection) && verse >= selection.firstVerse && verse <= selection.lastVerse
          }
          onPress={onPress}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0 },
});
