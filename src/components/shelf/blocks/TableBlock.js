import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useShelfPreferencesStore } from '../../../store/shelfPreferences';
import { SPACING } from '../../../theme';
import { Column, ListCard, Row } from '../../kit';
import { ArticleText } from '../ArticleText';

// In em. With large text, the table scrolls sideways instead of breaking words.
const MIN_COLUMN_WIDTH = 4.75;

function TableRow({ cells, isHeader, ...rowProps }) {
  return (
    <Row gap="xs" style={styles.row} {...rowProps}>
      {cells.map((cell, columnIndex) => (
        <Column key={columnIndex} isFlexible>
          <ArticleText
            kind={isHeader ? 'secondary' : 'strong'}
            color={isHeader ? 'mutedText' : 'text'}
            isCentered={columnIndex > 0}
          >
            {cell}
          </ArticleText>
        </Column>
      ))}
    </Row>
  );
}

/** Native views have no table semantics, so each row's label names its columns. */
export function TableBlock({ rows: [header, ...bodyRows] }) {
  const fontSize = useShelfPreferencesStore((state) => state.fontSize);
  const { fontScale } = useWindowDimensions();
  const width = header.length * MIN_COLUMN_WIDTH * fontSize * fontScale;
  return (
    <ScrollView horizontal contentContainerStyle={[styles.table, { width }]}>
      <Column isFlexible>
        <ListCard>
          <TableRow aria-hidden isHeader cells={header} />
          {bodyRows.map((cells, rowIndex) => (
            <TableRow
              key={rowIndex}
              accessible
              aria-label={cells.map((cell, index) => `${header[index]}: ${cell}`).join(', ')}
              cells={cells}
            />
          ))}
        </ListCard>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { paddingVertical: SPACING.md },
});
