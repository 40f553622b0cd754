import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrayerSettings } from '../../hooks/prayer/usePrayerSettings';
import { useNextPrayer } from '../../hooks/prayer/usePrayerTimes';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { getLocationLabel } from '../../utils/locationLabels';
import { AppText, ListCard, ListRow } from '../kit';
import { LocationPromptCard } from './LocationPromptCard';
import { PRAYER_ICONS } from './prayerIcons';

function CountdownCard({ settings }) {
  const { t } = useTranslation('prayer');
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const { formatTime, formatDuration } = useFormatters();
  const { prayerKey, time, remainingMinutes } = useNextPrayer(settings);
  return (
    <ListCard>
      <ListRow
        icon={PRAYER_ICONS[prayerKey]}
        tone="accent"
        title={t('prayerAt', {
          prayer: t(`names.${prayerKey}`),
          time: formatTime(time, settings.tz),
        })}
        subtitle={getLocationLabel(settings)}
        trailing={
          <AppText variant="bodyStrong" color="primary" style={!hasLargeText && styles.countdown}>
            {t('countdown', { duration: formatDuration(remainingMinutes) })}
          </AppText>
        }
        onPress={() => navigation.navigate('Home', { screen: 'Prayer' })}
      />
    </ListCard>
  );
}

/** The countdown on the Read tab. Without a location it invites the user to choose one. */
export function NextPrayerCard() {
  const settings = usePrayerSettings();
  return settings ? <CountdownCard settings={settings} /> : <LocationPromptCard />;
}

const styles = StyleSheet.create({
  countdown: { maxWidth: '42%' },
});
