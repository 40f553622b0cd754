import { Pressable, StyleSheet } from 'react-native';

export const PRESSED_STYLE = { opacity: 0.65 };

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({ role = 'button', isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
