import { VERSE_STATUSES } from '@rehal/domain/hifz/scheduling';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText, Row } from '../../kit';
import { useStatusStyles } from './statusStyles';
import { HeardMark } from './VerseCell';

function LegendItem({ label, children }) {
  return (
    <Row gap="xs">
      {children}
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </Row>
  );
}

export const StatusLegend = memo(function StatusLegend({ showsHeard }) {
  const { t } = useTranslation('hifz');
  const statusStyles = useStatusStyles();
  return (
    <Row isWrapping style={styles.legend}>
      {VERSE_STATUSES.map((status) => (
        <LegendItem key={status} label={t(`statuses.${status}`)}>
          <View style={[styles.swatch, statusStyles[status]]} />
        </LegendItem>
      ))}
      {showsHeard && (
        <LegendItem label={t('grid.heard')}>
          <HeardMark />
        </LegendItem>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
