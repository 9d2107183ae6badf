import { useState } from 'react';
import { AppText, ListCard, ListRow, Sheet } from '@/components/ui';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SettingsChoiceRowProps<Value> extends Pick<
  SettingsRowProps,
  'icon' | 'tone' | 'title'
> {
  /** Shown above the options. */
  description?: string;
  options: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  getHint?: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows `value` and opens a sheet of `options`. */
export function SettingsChoiceRow<Value>({
  description,
  options,
  value,
  getLabel,
  getHint,
  onChange,
  ...rowProps
}: SettingsChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    if (option !== value) onChange(option);
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        subtitle={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsOpen(false)}>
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
      )}
    </>
  );
}
