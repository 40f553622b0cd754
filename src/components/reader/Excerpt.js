import { Fragment } from 'react';
import { Text } from 'react-native';
import { createStyleHook } from '../../theme';

// An excerpt starts this many words before the first match.
const LEADING_WORD_COUNT = 4;

/**
 * Up to `maxWordCount` of `words`, for use inside a Text, with `matchingIndexes` marked. It cuts
 * and marks whole words only, where `numberOfLines` would cut a word of the Quran in half.
 */
export function Excerpt({ words, maxWordCount, matchingIndexes = [] }) {
  const styles = useStyles();
  const [firstMatchIndex = 0] = matchingIndexes;
  const startIndex = Math.max(
    0,
    Math.min(firstMatchIndex - LEADING_WORD_COUNT, words.length - maxWordCount),
  );
  const endIndex = startIndex + maxWordCount;
  const ellipsis = <Text style={styles.ellipsis}>… </Text>;
  return (
    <>
      {startIndex > 0 && ellipsis}
      {words.slice(startIndex, endIndex).map((word, offset) => (
        <Fragment key={offset}>
          {matchingIndexes.includes(startIndex + offset) ? (
            <Text testID="match" style={styles.match}>
              {word}
            </Text>
          ) : (
            word
          )}{' '}
        </Fragment>
      ))}
      {endIndex < words.length && ellipsis}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  match: { backgroundColor: colors.highlightFill },
  // The Quran fonts have no ellipsis.
  ellipsis: { fontFamily: 'System', color: colors.mutedText },
}));
