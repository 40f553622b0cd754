import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toast';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const TOAST_DURATION_MS = 5000;
// Below the header, where neither the keyboard nor a footer button is in the way.
const TOP_OFFSET = 56;

export function Toast() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const message = toast?.messageKey ? t(toast.messageKey) : toast?.message;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, message]);

  function handleAction() {
    hideToast();
    toast.action.onPress();
  }

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { top: insets.top + TOP_OFFSET }]}>
      <AppText color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {toast.action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="bodyStrong" color="onInverse">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACING.md, pointerEvents: 'none' },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
