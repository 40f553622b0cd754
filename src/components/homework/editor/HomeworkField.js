import {
  ASSIGNMENT_KINDS,
  isAssignmentLocked,
  MAX_ASSIGNMENT_COUNT,
} from '@rehal/domain/homework/assignments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignmentFactory } from '../../../hooks/homework/useAssignmentFactory';
import { useHomeworkLabels } from '../../../hooks/homework/useHomeworkLabels';
import { getFormFieldError } from '../../../hooks/useForm';
import { Button, Chip, ChipGroup, Column, Icon, ListCard, ListRow, Section } from '../../kit';
import { KIND_ICONS } from '../kindIcons';
import { AssignmentFields } from './AssignmentFields';

function AssignmentEditor({ onRemove, ...fieldProps }) {
  const { t } = useTranslation('homework');
  const { getAssignmentTitle, describeAssignment } = useHomeworkLabels();
  const { assignment, rangeError } = fieldProps;
  const [isOpened, setIsOpened] = useState(!assignment.range && !assignment.unitId);
  const isExpanded = isOpened || Boolean(rangeError);
  const rowProps = {
    ...KIND_ICONS[assignment.kind],
    title: getAssignmentTitle(assignment),
    subtitle: describeAssignment(assignment),
  };
  if (isAssignmentLocked(assignment)) return <ListRow {...rowProps} />;
  return (
    <Column>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'create-outline'} color="mutedText" />}
        onPress={() => setIsOpened(!isExpanded)}
      />
      {isExpanded && (
        <>
          <AssignmentFields {...fieldProps} />
          <Button
            variant="dangerText"
            icon="trash-outline"
            label={t('editor.remove')}
            onPress={onRemove}
          />
        </>
      )}
    </Column>
  );
}

/** The field `homework` of the report form. One tap adds an assignment with the lesson's defaults. */
export function HomeworkField({ form, lesson, report: { corrections } }) {
  const { t } = useTranslation('homework');
  const { today, createAssignment } = useAssignmentFactory(lesson, corrections);
  const { homework, range } = form.values;
  const setHomework = (value) => form.setFieldValue('homework', value);

  return (
    <Section title={t('title')}>
      {homework.length > 0 && (
        <ListCard>
          {homework.map((assignment, index) => (
            <AssignmentEditor
              key={assignment.id}
              assignment={assignment}
              rangeError={getFormFieldError(form, `homework[${index}].range`)}
              correctedRuleIds={corrections.map(({ ruleId }) => ruleId).filter(Boolean)}
              today={today}
              onChange={(changes) =>
                form.setFieldValue(`homework[${index}]`, { ...assignment, ...changes })
              }
              onRemove={() => setHomework(homework.filter((item) => item !== assignment))}
            />
          ))}
        </ListCard>
      )}
      {homework.length < MAX_ASSIGNMENT_COUNT && (
        <ChipGroup>
          {ASSIGNMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon="add"
              label={t(`kinds.${kind}`)}
              aria-label={t('editor.add', { kind: t(`kinds.${kind}`) })}
              onPress={() => setHomework([...homework, createAssignment(kind, range)])}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
