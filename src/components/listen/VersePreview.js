import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVersesQuery } from '../../data/verses';
import { useQuranTypography } from '../../hooks/useQuranTypography';
import { ICON_SIZE, SPACING } from '../../theme';
import { DirectionView, Icon } from '../kit';
import { QuranText } from '../quran/QuranText';

const TYPOGRAPHY_OVERRIDES = { fontSize: 20, spacing: 1 };

/** The first line of a verse. It wraps and is clipped, because `numberOfLines` cuts inside a word. */
export function VersePreview({ verseKey }) {
  const typography = useQuranTypography(TYPOGRAPHY_OVERRIDES);
  const words = useVersesQuery({ firstVerseKey: verseKey }).data?.[0].words ?? [];
  const [lineCount, setLineCount] = useState(1);
  const { lineHeight } = typography.textStyle;

  function handleTextLayout({ nativeEvent }) {
    setLineCount(Math.round(nativeEvent.layout.height / lineHeight));
  }

  return (
    <DirectionView aria-hidden direction="rtl" style={[styles.line, { height: lineHeight }]}>
      <View style={styles.viewport}>
        <View style={styles.text} onLayout={handleTextLayout}>
          <QuranText typography={typography}>
            {words.map(({ text }) => text[typography.script]).join(' ')}
          </QuranText>
        </View>
      </View>
      <View style={styles.ellipsis}>
        {lineCount > 1 && <Icon name="ellipsis-horizontal" size="tiny" color="mutedText" />}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  viewport: { flex: 1, overflow: 'hidden' },
  text: { position: 'absolute', top: 0, start: 0, end: 0, paddingHorizontal: SPACING.xs },
  ellipsis: { width: ICON_SIZE.tiny, justifyContent: 'center' },
});
