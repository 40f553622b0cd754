import { COURSE_IDS } from '@rehal/domain/courses/catalog';
import { TAJWEED_RULE_IDS } from '@rehal/domain/tajweed/rules';
import { useTranslation } from 'react-i18next';
import { useHomeworkLabels } from '../../../hooks/homework/useHomeworkLabels';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { useFormatters } from '../../../hooks/useFormatters';
import { ListCard, MonthCalendar, OptionRow, Section } from '../../kit';
import { VerseRangeField } from '../../quran/VerseRangeField';
import { UnitList } from '../../tajweed/courses/UnitList';
import { ChoiceRow } from './ChoiceRow';

function UnitChoice({ unitId, onChange }) {
  const { t } = useTranslation('homework');
  const { getUnitTitle } = useHomeworkLabels();
  return (
    <ChoiceRow label={t('kinds.unit')} valueText={getUnitTitle(unitId)} onChange={onChange}>
      {(selectValue) =>
        COURSE_IDS.map((courseId) => (
          <Section key={courseId} title={t(`courses:${courseId}.title`)}>
            <UnitList courseId={courseId} onSelect={selectValue} />
          </Section>
        ))
      }
    </ChoiceRow>
  );
}

function FocusRuleChoice({ ruleId, correctedRuleIds, onChange }) {
  const { t } = useTranslation('homework');
  const { getRuleName } = useRuleLabels();
  const getLabel = (id) => (id ? getRuleName(id) : t('editor.noFocus'));
  const options = [...new Set([null, ...correctedRuleIds, ...TAJWEED_RULE_IDS])];
  return (
    <ChoiceRow label={t('editor.focusRule')} valueText={getLabel(ruleId)} onChange={onChange}>
      {(selectValue) => (
        <ListCard>
          {options.map((id) => (
            <OptionRow
              key={String(id)}
              title={getLabel(id)}
              isSelected={id === ruleId}
              onPress={() => selectValue(id)}
            />
          ))}
        </ListCard>
      )}
    </ChoiceRow>
  );
}

/** `onChange` receives the changed fields. `correctedRuleIds` are offered before the other rules. */
export function AssignmentFields({ assignment, rangeError, correctedRuleIds, today, onChange }) {
  const { t } = useTranslation('homework');
  const { formatDate } = useFormatters();
  return (
    <>
      {assignment.kind === 'unit' ? (
        <UnitChoice unitId={assignment.unitId} onChange={(unitId) => onChange({ unitId })} />
      ) : (
        <>
          <VerseRangeField
            label={t('editor.verses')}
            error={rangeError}
            value={assignment.range}
            onChange={(range) => onChange({ range })}
          />
          <FocusRuleChoice
            ruleId={assignment.focusRuleId}
            correctedRuleIds={correctedRuleIds}
            onChange={(focusRuleId) => onChange({ focusRuleId })}
          />
        </>
      )}
      <ChoiceRow
        label={t('editor.dueDate')}
        valueText={formatDate(assignment.dueDate, 'long', 'UTC')}
        onChange={(dueDate) => onChange({ dueDate })}
      >
        {(selectValue) => (
          <MonthCalendar
            role="radio"
            initialDate={assignment.dueDate}
            selectedDates={[assignment.dueDate]}
            today={today}
            minDate={today}
            onSelect={selectValue}
          />
        )}
      </ChoiceRow>
    </>
  );
}
