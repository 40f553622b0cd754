import { COLOR_GROUPS } from '@rehal/domain/tajweed/colorGroups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText, Column, Row } from '../kit';
import { ColorSwatch } from './ColorSwatch';

const LEGEND_GROUPS = [...COLOR_GROUPS].reverse();

export function TajweedLegend() {
  const { t } = useTranslation('tajweed');
  const hasLargeText = useHasLargeText();
  return (
    <Row isWrapping style={styles.legend}>
      {LEGEND_GROUPS.map((colorGroup) => (
        <Row key={colorGroup} style={hasLargeText ? styles.fullWidth : styles.halfWidth}>
          <ColorSwatch colorGroup={colorGroup} />
          <Column isFlexible>
            <AppText variant="caption">{t(`legend.${colorGroup}`)}</AppText>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'flex-start' },
  fullWidth: { flexBasis: '100%' },
  halfWidth: { flexBasis: '47%', flexGrow: 1 },
});
