import { hasQuarterMark } from '@rehal/domain/printedPages';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView } from '../Layout';
import { Ornament } from './Ornament';
import { QuranWord } from './QuranWord';

function VerseWords({ verse, typography, renderWord }) {
  return (
    <>
      {hasQuarterMark(verse, typography.script) && (
        <Ornament kind="quarterMark" text={verse.quarterMark} typography={typography} />
      )}
      {verse.words.slice(0, -1).map((word) => (
        <Fragment key={word.position}>{renderWord(word)}</Fragment>
      ))}
      <View style={styles.lastWordAndMarker}>
        {renderWord(verse.words.at(-1))}
        <Ornament kind="marker" text={verse.marker[typography.script]} typography={typography} />
      </View>
    </>
  );
}

/**
 * Flows the words of `verses` from right to left. A verse marker stays on the line of its last
 * word. `renderWord(word)` returns a QuranWord with the caller's highlight and handlers.
 */
export function WordFlow({
  verses,
  typography,
  isCentered,
  renderWord = (word) => <QuranWord word={word} typography={typography} />,
}) {
  return (
    <DirectionView direction="rtl" style={[styles.flow, isCentered && styles.centered]}>
      {verses.map((verse, index) => (
        <VerseWords key={index} verse={verse} typography={typography} renderWord={renderWord} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 4 },
  centered: { justifyContent: 'center' },
  lastWordAndMarker: { flexDirection: 'row', alignItems: 'flex-start' },
});
