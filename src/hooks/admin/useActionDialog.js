import { useState } from 'react';
import { showToast } from '../../store/toast';
import { useForm } from '../useForm';

/** The state of an ActionDialog whose form is sent with `mutation`. */
export function useActionDialog({ schema, initialValues, mutation, successMessage }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    schema,
    initialValues,
    async onSubmit(values) {
      await mutation.mutateAsync(values);
      setIsOpen(false);
      showToast(successMessage);
    },
  });

  function openDialog() {
    mutation.reset();
    setIsOpen(true);
  }

  return { form, isOpen, error: mutation.error, openDialog, closeDialog: () => setIsOpen(false) };
}
