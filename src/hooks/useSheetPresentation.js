import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Drives the imperative BottomSheetModal at `sheetRef` from `isOpen`. */
export function useSheetPresentation(isOpen) {
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return undefined;
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet.present();
    isPresentedRef.current = true;
    // The library ignores Android's back button.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.dismiss();
      return true;
    });
    return () => {
      subscription.remove();
      // Dismissing a sheet that the user has already closed prevents its next presentation.
      if (isPresentedRef.current) sheet.dismiss();
    };
  }, [isOpen]);

  function markDismissed() {
    isPresentedRef.current = false;
  }

  return { sheetRef, markDismissed };
}
