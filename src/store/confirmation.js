import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null, isOpen: false }));

/**
 * Shows a dialog with `{ title, message, confirmLabel, cancelLabel, isDestructive }` and resolves
 * to whether the user confirmed.
 */
export function requestConfirmation(options) {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve }, isOpen: true });
  });
}

/** Keeps `request`, so that the dialog's text stays visible while it fades out. */
export function answerConfirmation(isConfirmed) {
  useConfirmationStore.setState({ isOpen: false });
  useConfirmationStore.getState().request.resolve(isConfirmed);
}
