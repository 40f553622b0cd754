import { layOutPage } from '@rehal/domain/pageLayout';
import { useMemo } from 'react';
import { PixelRatio, Pressable, StyleSheet } from 'react-native';
import { usePageInteraction } from '../../../hooks/reader/usePageInteraction';
import { createQuranTypography, getInstalledScript } from '../../../hooks/useQuranTypography';
import { Basmala } from '../../quran/Basmala';
import { SurahBanner } from '../../quran/SurahBanner';
import { PageHighlights } from './PageHighlights';
import { ColoredLine, PlainLine } from './PrintedTextLines';

// The banner's font size as a fraction of the line height, which leaves room for its border.
const BANNER_FONT_FRACTION = 0.44;

/** Text keeps the font's own line height, which clips no vowel mark. Margins set the spacing. */
function useLineStyles({ script, showTajweed }, { fontSize, lineHeight }) {
  return useMemo(() => {
    const typography = createQuranTypography({ script, showTajweed, fontSize });
    const height = typography.textStyle.lineHeight;
    const lineStyle = { height, marginVertical: (lineHeight - height) / 2 };
    return { typography, ...StyleSheet.create({ lineStyle }) };
  }, [script, showTajweed, fontSize, lineHeight]);
}

/** A page with the line breaks of the print, sized to fit `area`. */
export function PrintedLines({ page, area, settings, openingVerseKey }) {
  const script = getInstalledScript(settings.script);
  const layout = layOutPage(page, area, { ...settings, script, pixelRatio: PixelRatio.get() });
  const { lineWidth, lineHeight } = layout;
  const { typography, lineStyle } = useLineStyles(settings, layout);
  const { pressableProps, getAccessibilityProps } = usePageInteraction(layout);
  const TextLine = typography.showTajweed ? ColoredLine : PlainLine;

  function renderLine(line) {
    const { kind, lineNumber, surah } = line;
    if (kind === 'banner') {
      return (
        <SurahBanner
          key={lineNumber}
          surah={surah}
          fontSize={(lineHeight / settings.spacing) * BANNER_FONT_FRACTION}
          style={{ width: lineWidth, height: lineHeight }}
        />
      );
    }
    if (kind === 'basmala') {
      return <Basmala key={lineNumber} surah={surah} typography={typography} style={lineStyle} />;
    }
    return (
      <TextLine
        key={lineNumber}
        line={line}
        typography={typography}
        style={[lineStyle, { transform: [{ scaleX: line.scaleX }] }]}
        accessibilityProps={getAccessibilityProps(line)}
      />
    );
  }

  return (
    <Pressable testID="printed-lines" style={styles.lines} {...pressableProps}>
      <PageHighlights layout={layout} openingVerseKey={openingVerseKey} />
      {layout.lines.map(renderLine)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'center', marginVertical: 'auto' },
});
