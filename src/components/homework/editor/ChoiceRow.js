import { useState } from 'react';
import { Icon, ListRow, Sheet } from '../../kit';

/** A row that opens a sheet with `children(selectValue)`. */
export function ChoiceRow({ label, valueText, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={valueText}
        trailing={<Icon name="chevron-down" color="mutedText" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children(selectValue)}
      </Sheet>
    </>
  );
}
