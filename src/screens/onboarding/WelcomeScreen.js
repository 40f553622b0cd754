import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, GeometricPattern, Touchable } from '../../components/kit';
import { WelcomeBrand } from '../../components/onboarding/WelcomeBrand';
import { useSignInReturn } from '../../hooks/onboarding/useSignInReturn';
import { useHasCompletedSignIn } from '../../hooks/useSession';
import { createStyleHook, MIN_TARGET_SIZE, SPACING } from '../../theme';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasCompletedSignIn = useHasCompletedSignIn();
  const openFirstStep = () => navigation.navigate('OnboardingLanguage');
  const openSignIn = useSignInReturn(openFirstStep);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <GeometricPattern />
      <ScrollView contentContainerStyle={styles.content}>
        <WelcomeBrand />
        <Button variant="gold" label={t('welcome.start')} onPress={openFirstStep} />
        {!hasCompletedSignIn && (
          <Touchable onPress={openSignIn} style={styles.signIn}>
            <AppText isCentered variant="bodyStrong" color="onHero">
              {t('welcome.signIn')}
            </AppText>
          </Touchable>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  signIn: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
