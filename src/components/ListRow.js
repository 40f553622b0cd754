import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/** `leading` replaces the icon tile. `trailing` replaces the chevron of a row with `onPress`. */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </Column>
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
});
