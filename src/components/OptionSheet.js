import { RowGroup } from './RowGroup';
import { SelectableRow } from './SelectableRow';
import { Sheet } from './Sheet';

/** Chooses one of `options`: `{ value, label, description?, leading? }[]`. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <SelectableRow
            key={String(option.value)}
            role="radio"
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
