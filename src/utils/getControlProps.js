/** The `value` and `onChange` that bind a control to the field `name` of a `useForm` result. */
export function getControlProps(form, name) {
  return { value: form.values[name], onChange: (value) => form.setFieldValue(name, value) };
}
