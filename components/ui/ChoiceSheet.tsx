import { AppText } from './AppText';
import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface ChoiceSheetProps<Value> {
  title: string;
  /** Shown above the options. */
  description?: string;
  options: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  getHint?: (value: Value) => string;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice in a sheet, open for as long as it is mounted. */
export function ChoiceSheet<Value>({
  title,
  description,
  options,
  value,
  getLabel,
  getHint,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  function selectOption(option: Value): void {
    onClose();
    if (option !== value) onChange(option);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {description ? <AppText color="muted">{description}</AppText> : null}
      <ListCard>
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={getLabel(option)}
            subtitle={getHint?.(option)}
            isSelected={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
