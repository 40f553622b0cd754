import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Column, SegmentedControl } from '../kit';
import { EarningsPane } from './earnings/EarningsPane';
import { StudentsPane } from './students/StudentsPane';
import { TodayPane } from './today/TodayPane';

const PANES = { today: TodayPane, students: StudentsPane, earnings: EarningsPane };

/** The Learn tab of a tutor. Each pane scrolls by itself. */
export function TeachingHome() {
  const { t } = useTranslation('teaching');
  const [paneName, setPaneName] = useState('today');
  const Pane = PANES[paneName];
  return (
    <>
      <Column style={styles.control}>
        <SegmentedControl
          label={t('lessons:home.teaching')}
          options={Object.keys(PANES).map((value) => ({ value, label: t(`${value}.title`) }))}
          value={paneName}
          onChange={setPaneName}
        />
      </Column>
      <Pane />
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
