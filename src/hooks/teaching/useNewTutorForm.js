import { CURRENCIES } from '@rehal/domain/money';
import { newTutorFormSchema, PROFILE_SECTION_FIELDS } from '@rehal/domain/schemas/teachingForms';
import { useState } from 'react';
import { usePublishProfileMutation } from '../../api/tutorProfile';
import { useForm } from '../useForm';
import { useUser } from '../useSession';

const STEPS = [
  ...Object.entries(PROFILE_SECTION_FIELDS).map(([name, fieldNames]) => ({
    name,
    schema: newTutorFormSchema.pick(fieldNames),
  })),
  { name: 'hours', schema: newTutorFormSchema.pick(['tz', 'rules']) },
  { name: 'preview', schema: newTutorFormSchema },
];

const EMPTY_VALUES = {
  gender: null,
  bio: '',
  specialities: [],
  languages: [],
  ijazah: '',
  currency: CURRENCIES[0],
  rate30Minor: '',
  rate45Minor: '',
  rate60Minor: '',
  offersTrial: false,
  rules: [],
};

/** Submitting validates the current step and opens the next. The last step publishes. */
export function useNewTutorForm() {
  const { tz } = useUser();
  const publishProfile = usePublishProfileMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === STEPS.length - 1;

  function openStep(index, { setFormikState }) {
    // A step shows no errors until it has been submitted.
    setFormikState((state) => ({ ...state, submitCount: 0 }));
    setStepIndex(index);
  }

  const form = useForm({
    schema: STEPS[stepIndex].schema,
    initialValues: { ...EMPTY_VALUES, tz },
    onSubmit: (values, helpers) =>
      isLastStep ? publishProfile.mutateAsync(values) : openStep(stepIndex + 1, helpers),
  });

  return {
    form,
    step: {
      name: STEPS[stepIndex].name,
      number: stepIndex + 1,
      count: STEPS.length,
      isLast: isLastStep,
    },
    openPreviousStep: stepIndex > 0 ? () => openStep(stepIndex - 1, form) : undefined,
    isPublished: publishProfile.isSuccess,
  };
}
