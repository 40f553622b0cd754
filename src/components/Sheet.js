import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPresentation } from '../hooks/useSheetPresentation';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { Column, Row } from './Layout';

const TALL_SNAP_POINTS = ['92%'];

function Backdrop(props) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

// The library's own background and handle announce themselves in English only.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function SheetTitle({ title, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.title}>
      <Column isFlexible>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
      </Column>
      <IconButton icon="close" color="mutedText" label={t('close')} onPress={() => onClose()} />
    </Row>
  );
}

/**
 * A modal bottom sheet that fits its content, or has a fixed height with `isTall`. It renders at
 * the root of the app, so its children do not see contexts provided by the screen.
 * A new `contentKey` scrolls back to the top.
 */
export function Sheet({ title, isOpen, isTall, contentKey, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheetRef, markDismissed } = useSheetPresentation(isOpen);

  function handleDismiss() {
    markDismissed();
    if (isOpen) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView key={contentKey} keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="md"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <SheetTitle title={title} onClose={onClose} />
          <InputComponentContext value={BottomSheetTextInput}>{children}</InputComponentContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.strongBorder,
  },
  content: { paddingHorizontal: SPACING.lg },
  title: { marginEnd: -SPACING.sm, marginBottom: -SPACING.xs },
}));
