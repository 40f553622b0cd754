import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPresentation } from '../hooks/useSheetPresentation';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { Column, Row } from './Layout';

const TALL_SNAP_POINTS = ['92%'];

function Backdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[style, useStyles().backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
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

// The library sizes a sheet by its scrolling content, so that content reserves the footer's height.
function SheetContent({ title, contentKey, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = (footer ? footerHeight : insets.bottom) + SPACING.lg;
  return (
    <Column isFlexible role="dialog" aria-modal aria-label={title}>
      <BottomSheetScrollView key={contentKey} keyboardShouldPersistTaps="handled">
        <Column gap="md" style={[styles.content, { paddingBottom }]}>
          <SheetTitle title={title} onClose={onClose} />
          <InputComponentContext value={BottomSheetTextInput}>{children}</InputComponentContext>
        </Column>
      </BottomSheetScrollView>
      {footer && (
        <Footer
          bottomInset={insets.bottom}
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      )}
    </Column>
  );
}

/**
 * A modal bottom sheet that fits its content, or has a fixed height with `isTall`. It renders at
 * the root of the app, so its children do not see contexts provided by the screen.
 * A new `contentKey` scrolls back to the top. `footer` holds the main action, fixed at the bottom.
 */
export function Sheet({ isOpen, isTall, onClose, ...contentProps }) {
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
      <SheetContent onClose={onClose} {...contentProps} />
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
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
  footer: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  title: { marginEnd: -SPACING.sm, marginBottom: -SPACING.xs },
}));
