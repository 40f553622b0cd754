import { learnerSchema } from '@rehal/domain/schemas/bookings';
import { useTranslation } from 'react-i18next';
import {
  useAddLearnerMutation,
  useRemoveLearnerMutation,
  useRenameLearnerMutation,
} from '../../api/learners';
import { useForm } from '../../hooks/useForm';
import { requestConfirmation } from '../../store/confirmation';
import { selectLearner } from '../../store/selectedLearner';
import { showErrorToast } from '../../utils/errorMessages';
import { Button, FormTextField, Sheet } from '../kit';
import { ChildQuestion } from './ChildQuestion';

function LabelField({ form }) {
  const { t } = useTranslation('lessons');
  return (
    <FormTextField
      form={form}
      name="label"
      label={t('learners.name')}
      hint={t('learners.nameHint')}
      autoCapitalize="words"
    />
  );
}

function AddLearnerForm({ onDone }) {
  const { t } = useTranslation('lessons');
  const addLearner = useAddLearnerMutation();
  const form = useForm({
    schema: learnerSchema,
    initialValues: { label: '', isChild: true },
    async onSubmit(values) {
      selectLearner((await addLearner.mutateAsync(values)).learner);
      onDone();
    },
  });
  return (
    <>
      <LabelField form={form} />
      <ChildQuestion form={form} />
      <Button label={t('common:save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

function EditLearnerForm({ learner, onDone }) {
  const { t } = useTranslation('lessons');
  const renameLearner = useRenameLearnerMutation(learner.id);
  const removeLearner = useRemoveLearnerMutation(learner.id);
  const form = useForm({
    schema: learnerSchema,
    initialValues: { label: learner.label },
    onSubmit: ({ label }) => renameLearner.mutateAsync(label).then(onDone),
  });

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: t('learners.removeQuestion', { name: learner.label }),
      message: t('learners.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeLearner.mutateAsync().then(onDone, showErrorToast);
  }

  return (
    <>
      <LabelField form={form} />
      <Button label={t('common:save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        isCompact
        variant="dangerText"
        label={t('learners.remove')}
        isLoading={removeLearner.isPending}
        onPress={handleRemove}
      />
    </>
  );
}

/** Renames or removes `learner`, or adds a learner when it is null. */
export function LearnerSheet({ learner, isOpen, onClose }) {
  const { t } = useTranslation('lessons');
  const title = learner ? t('learners.edit', { name: learner.label }) : t('learners.addTitle');
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {learner ? (
        <EditLearnerForm key={learner.id} learner={learner} onDone={onClose} />
      ) : (
        <AddLearnerForm onDone={onClose} />
      )}
    </Sheet>
  );
}
