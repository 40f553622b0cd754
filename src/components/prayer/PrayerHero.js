import { useNavigation } from '@react-navigation/native';
import { formatUtcOffset } from '@rehal/domain/prayer/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useZoneCityName } from '../../data/cities';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme';
import { getLocationLabel } from '../../utils/locationLabels';
import { AppText, HeroCard, Icon, Row } from '../kit';

/** Names the location's zone when its clock differs from the phone's at `time`. */
function ZoneCaption({ tz, time }) {
  const { t } = useTranslation('prayer');
  const { locale } = useServices();
  const city = useZoneCityName(tz);
  const offset = formatUtcOffset(time.getTime(), tz);
  if (offset === formatUtcOffset(time.getTime(), locale.getTimeZone())) return null;
  return (
    <AppText isCentered variant="captionStrong" color="gold" style={styles.zone}>
      {t('zoneCaption', { city, offset })}
    </AppText>
  );
}

export function PrayerHero({ settings, nextPrayer }) {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const { formatTime, formatDuration } = useFormatters();
  const { prayerKey, time, remainingMinutes } = nextPrayer;
  return (
    <HeroCard
      accessibilityHint={t('location.change')}
      onPress={() => navigation.navigate('PrayerLocation')}
      style={styles.hero}
    >
      <Row gap="xs">
        <Icon name="location" size="tiny" color="onHeroMuted" />
        <AppText variant="caption" color="onHeroMuted" style={styles.location}>
          {getLocationLabel(settings)}
        </AppText>
        <Icon name="chevron-down" size="tiny" color="onHeroMuted" />
      </Row>
      <AppText isCentered variant="display" color="onHero" style={styles.prayer}>
        {t(`names.${prayerKey}`)} {formatTime(time, settings.tz)}
      </AppText>
      <AppText isCentered color="onHeroMuted">
        {t('countdown', { duration: formatDuration(remainingMinutes) })}
      </AppText>
      <ZoneCaption tz={settings.tz} time={time} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 0, padding: SPACING.lg },
  location: { flexShrink: 1 },
  // "Maghrib 10:05 pm" fits on one line of a 360-point screen.
  prayer: { fontSize: 32 },
  zone: { marginTop: SPACING.xs },
});
