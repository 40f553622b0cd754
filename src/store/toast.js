import { t } from 'i18next';
import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

/** For a message that can arise at launch, before the language is loaded. It follows the language. */
export function showTranslatedToast(messageKey) {
  useToastStore.setState({ toast: { message: t(messageKey), messageKey } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
