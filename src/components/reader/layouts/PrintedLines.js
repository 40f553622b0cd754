import { fitPrintedLines, listLineItems, MIN_WORD_GAP } from '@rehal/domain/printedPages';
import { SCRIPT_METRICS } from '@rehal/domain/readerPreferences';
import { StyleSheet, View } from 'react-native';
import { createQuranTypography } from '../../../hooks/useQuranTypography';
import { DirectionView } from '../../kit';
import { Basmala } from '../../quran/Basmala';
import { SurahBanner } from '../../quran/SurahBanner';
import { QuarterMark, VerseMarker } from '../../quran/WordFlow';
import { ReaderWord } from '../ReaderWord';

// The banner's font size as a fraction of the line height, which leaves room for its border.
const BANNER_FONT_FRACTION = 0.44;
// A centred line is stretched by this factor, which opens its gaps to an ordinary space.
const CENTERED_LINE_STRETCH = 1.12;

function measurePage(lines, area, settings) {
  const { script } = createQuranTypography(settings);
  const lineWidths = lines.map((line) => line.width[script]);
  const { fontSize, lineWidth, lineHeight } = fitPrintedLines(lineWidths, area, settings);
  const typography = createQuranTypography({ ...settings, fontSize, spacing: 1 });
  // Negative margins cancel the space around a word's glyphs, which still overhang unclipped.
  const glyphStyle = {
    marginHorizontal: (MIN_WORD_GAP / 2 - SCRIPT_METRICS[script].spaceWidth) * fontSize,
    marginVertical: Math.min(0, (lineHeight - typography.textStyle.lineHeight) / 2),
  };
  return { typography, glyphStyle, lineWidth, lineHeight };
}

function getLineWidth(line, { typography, lineWidth }) {
  if (line.kind !== 'text' || !line.isCentered) return lineWidth;
  return Math.min(
    lineWidth,
    line.width[typography.script] * typography.fontSize * CENTERED_LINE_STRETCH,
  );
}

/** The items share the spare width, so the gaps are equal and each belongs to a touch target. */
function getJustifiedStyle(index, itemCount) {
  if (index === 0) return styles.firstItem;
  return index === itemCount - 1 ? styles.lastItem : styles.middleItem;
}

function TextLine({ line, verses, metrics: { typography, glyphStyle } }) {
  const items = listLineItems(verses, line.lineNumber, typography.script);
  return items.map(({ kind, verse, word }, index) => {
    const style = getJustifiedStyle(index, items.length);
    if (kind === 'word') {
      return (
        <ReaderWord
          key={index}
          isVerseTinted
          word={word}
          typography={typography}
          glyphStyle={glyphStyle}
          style={style}
        />
      );
    }
    const Ornament = kind === 'marker' ? VerseMarker : QuarterMark;
    return (
      <View key={index} style={style}>
        <Ornament verse={verse} typography={typography} style={glyphStyle} />
      </View>
    );
  });
}

/** A page with the line breaks of the print, sized to fit `area`. */
export function PrintedLines({ page: { lines, verses }, area, settings }) {
  const metrics = measurePage(lines, area, settings);
  const { typography, glyphStyle, lineHeight } = metrics;
  return (
    <DirectionView direction="rtl" style={styles.page}>
      {lines.map((line) => (
        <View
          key={line.lineNumber}
          testID="printed-line"
          style={[styles.line, { width: getLineWidth(line, metrics), height: lineHeight }]}
        >
          {line.kind === 'banner' && (
            <SurahBanner
              surah={line.surah}
              fontSize={(lineHeight / settings.spacing) * BANNER_FONT_FRACTION}
              style={styles.banner}
            />
          )}
          {line.kind === 'basmala' && (
            <Basmala surah={line.surah} typography={typography} style={glyphStyle} />
          )}
          {line.kind === 'text' && <TextLine line={line} verses={verses} metrics={metrics} />}
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  banner: { flex: 1 },
  firstItem: { flexGrow: 1, alignItems: 'flex-start' },
  middleItem: { flexGrow: 2, alignItems: 'center' },
  lastItem: { flexGrow: 1, alignItems: 'flex-end' },
});
