import {
  correctionNoteSchema,
  MAX_CORRECTION_NOTE_LENGTH,
} from '@rehal/domain/schemas/corrections';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../hooks/useForm';
import { Button, Dialog, FormTextField } from '../../kit';

export function CorrectionNoteDialog({ title, note, onSave, onClose }) {
  const { t } = useTranslation('reports');
  const form = useForm({
    schema: correctionNoteSchema,
    initialValues: { note: note ?? '' },
    onSubmit(values) {
      onSave(values);
      onClose();
    },
  });
  // The Android back button saves, so that it never drops typed text.
  return (
    <Dialog isOpen title={title} onClose={form.submitForm}>
      <FormTextField
        autoFocus
        multiline
        form={form}
        name="note"
        label={t('editor.tutorNote')}
        lengthLimit={MAX_CORRECTION_NOTE_LENGTH}
      />
      <Button label={t('common:save')} onPress={form.submitForm} />
      <Button variant="text" label={t('common:cancel')} onPress={onClose} />
    </Dialog>
  );
}
