import { useNavigation } from '@react-navigation/native';
import { isHighLatitude } from '@rehal/domain/prayer/methods';
import { hasCorrections } from '@rehal/domain/prayerTimes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { joinLabels } from '../../utils/joinDetails';
import { AppText, Touchable } from '../kit';

/** Names every setting that affects the times, and opens those settings. */
export function CalculationSummary({ settings }) {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const adjustments = [
    isHighLatitude(settings.lat) && t(`highLatitude.${settings.highLatitudeRule}.name`),
    hasCorrections(settings) && t('corrections.applied'),
  ].filter(Boolean);
  return (
    <Touchable onPress={() => navigation.navigate('PrayerSettings')} style={styles.summary}>
      <AppText isCentered variant="caption" color="mutedText">
        {joinLabels([t(`methods.${settings.method}`), t(`asr.${settings.asrSchool}.name`)])}
      </AppText>
      {adjustments.length > 0 && (
        <AppText isCentered variant="caption" color="mutedText">
          {joinLabels(adjustments)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },
});
