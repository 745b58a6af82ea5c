// Picks one value of a setting.

import { OptionCard, OptionGroup } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';

interface Props<Value extends string> {
  title: string;
  values: readonly Value[];
  selected: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  title,
  values,
  selected,
  getLabel,
  onSelect,
  onClose,
}: Props<Value>) {
  return (
    <Sheet title={title} onDismiss={onClose}>
      <OptionGroup label={title}>
        {values.map(value => (
          <OptionCard
            key={value}
            title={getLabel(value)}
            isSelected={value === selected}
            onSelect={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </OptionGroup>
    </Sheet>
  );
}
