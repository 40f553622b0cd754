import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { ICON_SIZE, useTheme } from '../theme';

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward|undo)|^send|^log-out/;

/** Decorative: the control that contains it carries the label. `size` is a key of ICON_SIZE. */
export function Icon({ name, size = 'medium', color = 'text' }) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={ICON_SIZE[size]}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
