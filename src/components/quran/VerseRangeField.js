import { setRangeEnd, setRangeStart } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { AppText, Column, Field, Icon, Row, Touchable } from '../kit';
import { VersePickerSheet } from './VersePickerSheet';

function VerseButton({ label, verseKey, onSelect }) {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const { formatVerseRange } = useVerseLabels();
  const hasLargeText = useHasLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, hasLargeText && styles.fullWidth]}
      >
        <Column isFlexible>
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
          <AppText variant="bodyStrong">
            {verseKey ? formatVerseRange({ firstVerseKey: verseKey }) : t('picker.title')}
          </AppText>
        </Column>
        <Icon name="chevron-down" size="small" color="mutedText" />
      </Touchable>
      <VersePickerSheet
        isOpen={isPickerOpen}
        initialVerseKey={verseKey}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** `value` is `{ firstVerseKey, lastVerseKey }` or null. `onChange` always gets an ordered range. */
export function VerseRangeField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Row isWrapping role="group" aria-label={fieldProps.label} style={styles.buttons}>
        <VerseButton
          label={t('picker.from')}
          verseKey={value?.firstVerseKey}
          onSelect={(verseKey) => onChange(setRangeStart(value, verseKey))}
        />
        <VerseButton
          label={t('picker.to')}
          verseKey={value?.lastVerseKey}
          onSelect={(verseKey) => onChange(setRangeEnd(value, verseKey))}
        />
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  buttons: { alignItems: 'stretch' },
  fullWidth: { minWidth: '100%' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
}));
