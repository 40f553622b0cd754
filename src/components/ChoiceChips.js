import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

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

/** At most one of `options`. Pressing the selected chip gives `onChange(null)`. */
export function OptionalChoiceChips({ options, getLabel, value, onChange }) {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </ChipGroup>
  );
}

/** Any number of `options`, up to `maxCount`. */
export function MultipleChoiceChips({ options, getLabel, value, maxCount = Infinity, onChange }) {
  return (
    <ChipGroup>
      {options.map((option) => {
        const isSelected = value.includes(option);
        return (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            isSelected={isSelected}
            isDisabled={!isSelected && value.length >= maxCount}
            onPress={() =>
              onChange(isSelected ? value.filter((item) => item !== option) : [...value, option])
            }
          />
        );
      })}
    </ChipGroup>
  );
}
