import { Chip, ChipGroup } from '../kit';

/** Exactly one of `options`. */
export function SingleChoiceChips({ options, getLabel = String, value, onChange }) {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}
