import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// The library requires this call at module scope, before the first render.
preventAutoHideAsync();

export const splashScreen = { hideSplashScreen: () => hide() };
