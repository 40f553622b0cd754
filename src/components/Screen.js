import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { createStyleHook, SPACING } from '../theme';
import { FixedChrome } from './FixedChrome';
import { Footer } from './Footer';

function ScrollingContent({ onRefresh, children }) {
  const styles = useStyles();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

/**
 * Applies the safe areas and keyboard avoidance. `footer` holds the main action, fixed at the
 * bottom. A screen with its own list sets `isScrollable` to false and adds its own padding.
 */
export function Screen({ header, footer, isScrollable = true, onRefresh, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTab ? 0 : insets.bottom;
  // The keyboard covers the home bar, so it may also cover the space kept for that.
  const keyboardOverlap = footer ? Math.max(bottomInset - SPACING.md, 0) : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <FixedChrome>{header}</FixedChrome>
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollingContent onRefresh={onRefresh}>{children}</ScrollingContent>
        ) : (
          children
        )}
      </View>
      {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
}));
