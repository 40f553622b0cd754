import { t } from 'i18next';
import { NAMESPACES } from '../i18n';
import { showToast } from '../store/toast';

/** Looks `error.code` up in errors.json, then in the `errors` object of each area's locale file. */
export function getErrorMessage(error) {
  const areaKeys = NAMESPACES.map((namespace) => `${namespace}:errors.${error.code}`);
  return t([`errors:${error.code}`, ...areaKeys, 'errors:unknown']);
}

/** `fieldError` is `{ code, ...values }`, from a schema or from the server. */
export function getFieldErrorMessage({ code, ...values }) {
  const areaKeys = NAMESPACES.map((namespace) => `${namespace}:validation.${code}`);
  return t([`validation:${code}`, ...areaKeys, 'validation:invalid'], values);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error));
}
