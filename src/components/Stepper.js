import { useTranslation } from 'react-i18next';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { createStyleHook, RADIUS } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** `label` names the quantity for screen readers. `valueText` replaces the displayed number. */
export function Stepper({ label, value, valueText = value, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleChange = useSelectionFeedback(onChange);
  return (
    <Row gap="xs" style={styles.stepper}>
      <IconButton
        icon="remove"
        size="medium"
        color="primary"
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => handleChange(Math.max(min, value - step))}
      />
      <AppText isCentered aria-live="polite" variant="bodyStrong" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        size="medium"
        color="primary"
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => handleChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    justifyContent: 'space-between',
    borderRadius: RADIUS.full,
    backgroundColor: colors.subtleFill,
  },
  value: { minWidth: 28 },
}));
