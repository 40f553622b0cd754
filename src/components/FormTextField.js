import { getFormFieldError } from '../hooks/useForm';
import { TextField } from './TextField';

/** A TextField bound to the field `name` of a `useForm` result. */
export function FormTextField({ form, name, ...fieldProps }) {
  return (
    <TextField
      value={form.getFieldMeta(name).value}
      error={getFormFieldError(form, name)}
      onChangeText={form.handleChange(name)}
      {...fieldProps}
    />
  );
}
