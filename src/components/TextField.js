import { useState } from 'react';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { Field } from './Field';
import { Input } from './Input';

/** `lengthLimit` shows a counter. It does not cut the text, so a long paste is never lost. */
export function TextField({ label, hint, error, lengthLimit, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = lengthLimit && `${inputProps.value.length}/${lengthLimit}`;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <Input
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        // iOS scrolls a multiline field above the keyboard only when it does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    minHeight: 50,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
