import { validateInput } from '@rehal/domain/schemas/validateInput';
import { useFormik } from 'formik';
import { getFieldErrorMessage, showErrorToast } from '../utils/errorMessages';

/**
 * formik with a schema from the domain package. `onSubmit` receives the normalized values. When it
 * rejects, the error is shown and the typed values stay. `errors` is keyed by full field path.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  return useFormik({
    initialValues,
    validate: (values) => validateInput(schema, values).fieldErrors,
    async onSubmit(values, helpers) {
      try {
        await onSubmit(validateInput(schema, values).value, helpers);
      } catch (error) {
        if (error.fields) helpers.setErrors(error.fields);
        showErrorToast(error);
      }
    },
  });
}

/** Errors appear after the first attempt to submit, so that the layout is stable while typing. */
export function getFormFieldError(form, name) {
  const fieldError = form.submitCount > 0 && form.errors[name];
  return fieldError ? getFieldErrorMessage(fieldError) : undefined;
}
