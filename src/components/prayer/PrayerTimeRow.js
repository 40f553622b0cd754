import { DAILY_PRAYER_KEYS } from '@rehal/domain/prayerTimes';
import { useTranslation } from 'react-i18next';
import { useOffsetFormatter } from '../../hooks/reminders/useOffsetFormatter';
import { usePrayerReminder } from '../../hooks/reminders/usePrayerReminder';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import {
  AdaptiveColumn,
  AdaptiveRow,
  AppText,
  Badge,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../kit';
import { PRAYER_ICONS } from './prayerIcons';

function ReminderBell({ label, reminder }) {
  const toggleReminder = useSelectionFeedback(() => reminder.setIsOn(!reminder.isOn));
  return (
    <IconButton
      role="switch"
      aria-checked={reminder.isOn}
      label={label}
      icon={reminder.isOn ? 'notifications' : 'notifications-off-outline'}
      size="medium"
      color={reminder.isOn ? 'primary' : 'mutedText'}
      isDisabled={reminder.isDisabled}
      onPress={toggleReminder}
    />
  );
}

export function PrayerTimeRow({ prayerKey, timeText, isNext, isEstimated, onPress }) {
  const { t } = useTranslation('prayer');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const formatOffset = useOffsetFormatter();
  const reminder = usePrayerReminder(prayerKey);
  const name = t(`names.${prayerKey}`);
  const isDailyPrayer = DAILY_PRAYER_KEYS.includes(prayerKey);
  const variant = isDailyPrayer ? 'bodyStrong' : 'body';
  const defaultColor = isDailyPrayer ? 'text' : 'mutedText';
  const color = isNext ? 'primary' : defaultColor;

  return (
    <Row style={[styles.row, isNext && styles.next]}>
      <Touchable accessibilityHint={t('reminder.hint')} onPress={onPress} style={styles.details}>
        <AdaptiveRow gap="md">
          {!hasLargeText && <Icon name={PRAYER_ICONS[prayerKey]} color={color} />}
          <AdaptiveColumn>
            <Row isWrapping gap="xs">
              <AppText variant={variant} color={color} style={styles.name}>
                {name}
              </AppText>
              {isEstimated && <Badge tone="accent" label={t('estimated')} />}
              {reminder.isOn && reminder.offsetMin !== 0 && (
                <Badge label={formatOffset(reminder.offsetMin)} />
              )}
            </Row>
          </AdaptiveColumn>
          <AppText variant={variant} color={color} style={styles.time}>
            {timeText}
          </AppText>
        </AdaptiveRow>
      </Touchable>
      <ReminderBell label={t('reminder.title', { prayer: name })} reminder={reminder} />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { borderRadius: RADIUS.small },
  next: { backgroundColor: colors.selectedFill },
  details: {
    flex: 1,
    minHeight: 46,
    justifyContent: 'center',
    paddingStart: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
