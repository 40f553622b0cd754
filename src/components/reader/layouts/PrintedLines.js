import { fitPrintedLines, listLineItems, MIN_WORD_GAP } from '@rehal/domain/printedPages';
import { SCRIPT_METRICS } from '@rehal/domain/readerPreferences';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createQuranTypography } from '../../../hooks/useQuranTypography';
import { DirectionView } from '../../kit';
import { Basmala } from '../../quran/Basmala';
import { SurahBanner } from '../../quran/SurahBanner';
import { PrintedTextLine } from './PrintedTextLine';

// The banner's font size as a fraction of the line height, which leaves room for its border.
const BANNER_FONT_FRACTION = 0.44;
// A centred line is stretched by this factor, which opens its gaps to an ordinary space.
const CENTERED_LINE_STRETCH = 1.12;

function createWordStyles(settings, fontSize, lineHeight) {
  const typography = createQuranTypography({ ...settings, fontSize, spacing: 1 });
  const { spaceWidth } = SCRIPT_METRICS[typography.script];
  // Negative margins cancel the space around a word's glyphs, which still overhang unclipped.
  const { glyphStyle } = StyleSheet.create({
    glyphStyle: {
      marginHorizontal: (MIN_WORD_GAP / 2 - spaceWidth) * fontSize,
      marginVertical: Math.min(0, (lineHeight - typography.textStyle.lineHeight) / 2),
    },
  });
  return { typography, glyphStyle };
}

function usePageMetrics(lines, area, settings) {
  const { script } = createQuranTypography(settings);
  const lineWidths = lines.map((line) => line.width[script]);
  const { fontSize, lineWidth, lineHeight } = fitPrintedLines(lineWidths, area, settings);
  const wordStyles = useMemo(
    () => createWordStyles(settings, fontSize, lineHeight),
    [settings, fontSize, lineHeight],
  );
  return { ...wordStyles, lineWidth, lineHeight };
}

/** A line has half a gap beyond each end, so it is one gap wider than its justified text. */
function getTextLineWidth(line, itemCount, { typography, lineWidth }) {
  const naturalWidth = line.width[typography.script] * typography.fontSize;
  const textWidth = line.isCentered
    ? Math.min(lineWidth, naturalWidth * CENTERED_LINE_STRETCH)
    : lineWidth;
  return textWidth + (textWidth - naturalWidth) / (itemCount - 1);
}

/** A page with the line breaks of the print, sized to fit `area`. */
export function PrintedLines({ page: { lines, verses }, area, settings }) {
  const { t } = useTranslation('reader');
  const metrics = usePageMetrics(lines, area, settings);
  const { typography, glyphStyle, lineWidth, lineHeight } = metrics;
  const longPressLabel = t('word.verseActions');

  function renderLine(line) {
    if (line.kind === 'text') {
      const items = listLineItems(verses, line.lineNumber, typography.script);
      return (
        <PrintedTextLine
          key={line.lineNumber}
          items={items}
          typography={typography}
          longPressLabel={longPressLabel}
          glyphStyle={glyphStyle}
          style={{ width: getTextLineWidth(line, items.length, metrics), height: lineHeight }}
        />
      );
    }
    return (
      <View
        key={line.lineNumber}
        testID="printed-line"
        style={[styles.line, { width: lineWidth, height: lineHeight }]}
      >
        {line.kind === 'banner' ? (
          <SurahBanner
            surah={line.surah}
            fontSize={(lineHeight / settings.spacing) * BANNER_FONT_FRACTION}
            style={styles.banner}
          />
        ) : (
          <Basmala surah={line.surah} typography={typography} style={glyphStyle} />
        )}
      </View>
    );
  }

  return (
    <DirectionView direction="rtl" style={styles.page}>
      {lines.map(renderLine)}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  banner: { flex: 1 },
});
