import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { AdaptiveColumn } from './Layout';
import { Touchable } from './Touchable';

/**
 * `leading` replaces the icon tile, which is omitted with large text. `trailing` replaces the
 * chevron of a row with `onPress`.
 */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, ...containerProps }) {
  const hasLargeText = useHasLargeText();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, hasLargeText && styles.wrapping]} {...containerProps}>
      {leading ?? (icon && !hasLargeText && <IconTile icon={icon} tone={tone} />)}
      <AdaptiveColumn>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </AdaptiveColumn>
      {trailing ?? (isPressable && <Icon name="chevron-forward" color="mutedText" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 11,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});
