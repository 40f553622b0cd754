import {
  addRule,
  copyDayRules,
  isOvernightRange,
  listDayRules,
  suggestRule,
} from '@rehal/domain/marketplace/scheduleEditing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScheduleLabels } from '../../../hooks/teaching/useScheduleLabels';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { SPACING } from '../../../theme';
import {
  AdaptiveColumn,
  AdaptiveRow,
  AppText,
  Chip,
  ChipGroup,
  Column,
  IconButton,
  Sheet,
} from '../../kit';
import { CopyDayEditor } from './CopyDayEditor';
import { RuleSheet } from './RuleSheet';

/** One weekday's ranges. `rules` and the argument of `onChange` are the whole week's. */
export function DayHours({ weekday, rules, onChange }) {
  const { t } = useTranslation('teaching');
  const { formatTimeRange, formatWeekday } = useScheduleLabels();
  const [openSheetName, setOpenSheetName] = useState(null);
  const [editedRule, setEditedRule] = useState(null);
  const [draftRule, setDraftRule] = useState(() => suggestRule(rules, weekday));
  const hasLargeText = useHasLargeText();
  const day = formatWeekday(weekday);
  const dayRules = listDayRules(rules, weekday);
  const otherRules = rules.filter((rule) => rule !== editedRule);
  const closeSheet = () => setOpenSheetName(null);

  /** `rule` is null for a new range. */
  function openRuleSheet(rule) {
    setEditedRule(rule);
    setDraftRule(rule ?? suggestRule(rules, weekday));
    setOpenSheetName('rule');
  }

  function applyRules(newRules) {
    onChange(newRules);
    closeSheet();
  }

  return (
    <Column style={styles.day}>
      <AdaptiveRow style={[styles.heading, hasLargeText && styles.largeHeading]}>
        <AdaptiveColumn>
          <AppText variant="bodyStrong">{day}</AppText>
        </AdaptiveColumn>
        {dayRules.length > 0 ? (
          <IconButton
            icon="copy-outline"
            size="medium"
            color="mutedText"
            label={t('hours.copy', { day })}
            onPress={() => setOpenSheetName('copy')}
          />
        ) : (
          <AppText variant="caption" color="mutedText">
            {t('hours.none')}
          </AppText>
        )}
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('hours.add', { day })}
          onPress={() => openRuleSheet(null)}
        />
      </AdaptiveRow>
      <ChipGroup>
        {dayRules.map((rule, index) => (
          <Chip
            key={index}
            icon={isOvernightRange(rule) ? 'moon-outline' : undefined}
            label={formatTimeRange(rule)}
            aria-label={`${day}, ${formatTimeRange(rule)}`}
            onPress={() => openRuleSheet(rule)}
          />
        ))}
      </ChipGroup>
      <RuleSheet
        title={day}
        isOpen={openSheetName === 'rule'}
        rule={draftRule}
        onChange={setDraftRule}
        onSave={() => applyRules(addRule(otherRules, draftRule))}
        onRemove={editedRule && (() => applyRules(otherRules))}
        onClose={closeSheet}
      />
      <Sheet
        title={t('hours.copy', { day })}
        isOpen={openSheetName === 'copy'}
        onClose={closeSheet}
      >
        <CopyDayEditor
          sourceWeekday={weekday}
          onCopy={(targetWeekdays) => applyRules(copyDayRules(rules, weekday, targetWeekdays))}
        />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.sm },
  // The icon buttons' touch targets extend past their icons.
  heading: { gap: 0, marginEnd: -SPACING.sm, marginBottom: -SPACING.sm },
  largeHeading: { marginBottom: 0 },
});
