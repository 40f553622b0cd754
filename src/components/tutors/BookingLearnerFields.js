import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field, FormTextField } from '../kit';
import { ChildQuestion } from '../lessons/ChildQuestion';
import { LearnerChips } from '../lessons/LearnerChips';

export function BookingLearnerFields({ form, learners }) {
  const { t } = useTranslation('tutors');
  const isNewLearner = form.values.learnerId === null;
  return (
    <>
      <Field label={t('booking.learner')}>
        <ChipGroup>
          <LearnerChips
            learners={learners}
            selectedId={form.values.learnerId}
            onSelect={({ id }) =>
              form.setValues({ ...form.values, learnerId: id, learnerLabel: '' })
            }
          />
          <Chip
            role="radio"
            icon="add"
            label={t('booking.newLearner')}
            isSelected={isNewLearner}
            onPress={() => form.setFieldValue('learnerId', null)}
          />
        </ChipGroup>
      </Field>
      {isNewLearner && (
        <>
          <FormTextField
            autoFocus
            form={form}
            name="learnerLabel"
            label={t('lessons:learners.name')}
            autoCapitalize="words"
          />
          <ChildQuestion form={form} />
        </>
      )}
    </>
  );
}
