import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICON_NAMES = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** One choice in a list. `role` is "radio" or "checkbox". */
export function OptionRow({ role = 'radio', isSelected, onPress, ...rowProps }) {
  const handlePress = useSelectionFeedback(onPress);
  const indicator = isSelected ? (
    <Icon name={ICON_NAMES[role].selected} size="large" color="primary" />
  ) : (
    <Icon name={ICON_NAMES[role].unselected} size="large" color="strongBorder" />
  );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      trailing={indicator}
    />
  );
}
