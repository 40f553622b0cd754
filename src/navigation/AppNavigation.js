import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppEffects } from '../components/app/AppEffects';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../theme';
import { LINKING } from './linking';
import { RootStack } from './RootStack';
import { SessionExpiryRedirect } from './SessionExpiryRedirect';

function createNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}

export function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} direction={useDirection()} linking={LINKING}>
      <BottomSheetModalProvider>
        <AppEffects />
        <RootStack />
        <SessionExpiryRedirect />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
