import { DAILY_PRAYER_KEYS } from '@rehal/domain/prayerTimes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrayerDay, useToday } from '../../hooks/prayer/usePrayerTimes';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { getLocationLabel } from '../../utils/locationLabels';
import { AppText, Column, HeroCard, Icon, Row } from '../kit';
import { PRAYER_ICONS } from '../prayer/prayerIcons';

function PreviewCard({ title, getTimeText }) {
  const { t } = useTranslation('prayer');
  const hasLargeText = useHasLargeText();
  return (
    <HeroCard style={styles.card}>
      <AppText isCentered aria-live="polite" variant="header" color="onHero">
        {title}
      </AppText>
      <Row isWrapping={hasLargeText} style={styles.prayers}>
        {DAILY_PRAYER_KEYS.map((prayerKey) => (
          <Column
            key={prayerKey}
            isFlexible
            gap="xs"
            style={[styles.prayer, hasLargeText && styles.widePrayer]}
          >
            <Icon name={PRAYER_ICONS[prayerKey]} size="large" color="gold" />
            <AppText isCentered variant="caption" color="onHeroMuted">
              {t(`names.${prayerKey}`)}
            </AppText>
            <AppText isCentered variant="captionStrong" color="onHero">
              {getTimeText(prayerKey)}
            </AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

function TodayPreview({ settings }) {
  const { formatTime } = useFormatters();
  const { times } = usePrayerDay(settings, useToday(settings.tz));
  return (
    <PreviewCard
      title={getLocationLabel(settings)}
      getTimeText={(prayerKey) => formatTime(times[prayerKey], settings.tz)}
    />
  );
}

/** Today's five prayers, whose times appear as soon as a location is chosen. */
export function LocationPreview({ settings }) {
  const { t } = useTranslation('prayer');
  if (settings) return <TodayPreview settings={settings} />;
  return <PreviewCard title={t('empty.title')} getTimeText={() => '–'} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  prayers: { alignItems: 'flex-start', gap: 0 },
  prayer: { alignItems: 'center' },
  widePrayer: { minWidth: '40%', paddingVertical: SPACING.sm },
});
