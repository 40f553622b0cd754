import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
