import { APP_LANGUAGES } from '@rehal/domain/languages';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DirectionContext } from '../../hooks/useDirection';
import { createStyleHook, useTheme } from '../../theme';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';

// The `direction` style mirrors the layout at once, where I18nManager would need a restart.
export function RootLayout({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { direction } = APP_LANGUAGES[useTranslation().i18n.language];
  return (
    <DirectionContext value={direction}>
      <GestureHandlerRootView style={[styles.root, { direction }]}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
        <ConfirmationDialog />
        <Toast />
      </GestureHandlerRootView>
    </DirectionContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
