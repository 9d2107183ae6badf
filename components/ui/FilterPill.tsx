import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from './ChoiceSheet';
import { Pill } from './Pill';

interface FilterPillProps<Value> {
  title: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  /** Null does not filter. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Shows a filter's value, or its title while it has none, and opens its options. */
export function FilterPill<Value>({
  title,
  options,
  getLabel,
  value,
  onChange,
}: FilterPillProps<Value>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        icon="filter"
        label={value === null ? title : getLabel(value)}
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          options={[null, ...options]}
          value={value}
          getLabel={option =>
            option === null ? t('tools.filters.any') : getLabel(option)
          }
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
