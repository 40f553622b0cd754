import { KeyboardAvoidingView, Modal, ScrollView, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../hooks/useDirection';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createStyleHook, MAX_FONT_SCALE, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { MaxFontScaleContext } from './FixedChrome';
import { InputComponentContext } from './Input';
import { DirectionView } from './Layout';

/** A centred modal. For a yes-or-no question, call `requestConfirmation` instead. */
export function Dialog({ title, message, isOpen, onClose, children }) {
  const styles = useStyles();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const padding = hasLargeText ? SPACING.md : SPACING.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { padding, paddingBottom: padding + insets.bottom },
          ]}
        >
          <DirectionView direction={direction} style={[styles.dialog, { padding }]}>
            {/* A dialog scrolls, so it does not inherit the limit of a FixedChrome ancestor. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              <AppText role="heading" variant={hasLargeText ? 'header' : 'title'}>
                {title}
              </AppText>
              {message && <AppText color="mutedText">{message}</AppText>}
              <InputComponentContext value={TextInput}>{children}</InputComponentContext>
            </MaxFontScaleContext>
          </DirectionView>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center' },
  dialog: {
    gap: SPACING.md,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
}));
