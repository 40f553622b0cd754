import { Switch } from 'react-native';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  const handleChange = useSelectionFeedback(onChange);
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={handleChange}
      disabled={isDisabled}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.strongBorder, true: colors.primary }}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
