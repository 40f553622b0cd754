import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVersesQuery } from '../../data/verses';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { SPACING } from '../../theme';
import { DirectionView, Icon } from '../kit';
import { QuranText } from '../quran/QuranText';

const TYPOGRAPHY_OVERRIDES = { fontSize: 20, spacing: 1 };

/** The first line of a verse. It wraps and is clipped, because `numberOfLines` cuts inside a word. */
export function VersePreview({ verseKey }) {
  const typography = useQuranTypography(TYPOGRAPHY_OVERRIDES);
  const words = useVersesQuery({ firstVerseKey: verseKey }).data?.[0].words ?? [];
  const [lineCount, setLineCount] = useState(1);
  const { lineHeight } = typography.textStyle;
  return (
    <DirectionView aria-hidden direction="rtl" style={[styles.line, { height: lineHeight }]}>
      <View
        style={styles.text}
        onLayout={({ nativeEvent }) =>
          setLineCount(Math.round(nativeEvent.layout.height / lineHeight))
        }
      >
        <QuranText typography={typography}>
          {words.map(({ text }) => text[typography.script]).join(' ')}
        </QuranText>
      </View>
      {lineCount > 1 && <Icon name="ellipsis-horizontal" size="tiny" color="mutedText" />}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  line: { overflow: 'hidden', alignItems: 'flex-end', justifyContent: 'center' },
  text: { position: 'absolute', top: 0, start: 0, end: SPACING.lg },
});
