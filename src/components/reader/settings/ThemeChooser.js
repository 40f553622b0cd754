import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelectionFeedback } from '../../../hooks/useSelectionFeedback';
import { updatePreferences, usePreferencesStore } from '../../../store/preferences';
import { createStyleHook, PALETTES, RADIUS, SPACING } from '../../../theme';
import { AppText, Icon, Row, Touchable } from '../../kit';

// The palettes that each choice's swatch shows side by side.
const SWATCH_PALETTES = {
  system: [PALETTES.light, PALETTES.night],
  light: [PALETTES.light],
  sepia: [PALETTES.sepia],
  night: [PALETTES.night],
};

function Swatch({ palettes, isSelected }) {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, isSelected && styles.selected]}>
      {palettes.map((palette, index) => (
        <View key={index} style={[styles.sample, { backgroundColor: palette.background }]}>
          <View style={[styles.line, { backgroundColor: palette.text }]} />
          <View style={[styles.line, styles.shortLine, { backgroundColor: palette.primary }]} />
        </View>
      ))}
    </View>
  );
}

export function ThemeChooser() {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const currentTheme = usePreferencesStore((state) => state.theme);
  const handleSelect = useSelectionFeedback((theme) => updatePreferences({ theme }));
  return (
    <Row role="radiogroup" aria-label={t('settings.theme')} style={styles.options}>
      {Object.entries(SWATCH_PALETTES).map(([theme, palettes]) => {
        const isSelected = theme === currentTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handleSelect(theme)}
            style={styles.option}
          >
            <Swatch palettes={palettes} isSelected={isSelected} />
            <Row isWrapping gap="xs" style={styles.label}>
              {isSelected && <Icon name="checkmark-circle" size="tiny" color="primary" />}
              <AppText variant="captionStrong" color={isSelected ? 'primary' : 'mutedText'}>
                {t(`themes.${theme}`)}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { alignItems: 'flex-start' },
  option: { flex: 1, gap: SPACING.xs },
  label: { justifyContent: 'center' },
  swatch: {
    height: 52,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
  sample: { flex: 1, justifyContent: 'center', gap: 6, paddingHorizontal: SPACING.sm },
  line: { height: 4, borderRadius: RADIUS.full },
  shortLine: { width: '60%' },
}));
