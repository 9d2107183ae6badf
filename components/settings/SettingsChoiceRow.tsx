import { useState } from 'react';
import { ChoiceSheet, type ChoiceSheetProps } from '@/components/ui';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SettingsChoiceRowProps<Value>
  extends
    Pick<SettingsRowProps, 'icon' | 'tone'>,
    Omit<ChoiceSheetProps<Value>, 'onClose'> {}

/** A row that shows `value` and opens a sheet of `options`. */
export function SettingsChoiceRow<Value>({
  icon,
  tone,
  ...sheetProps
}: SettingsChoiceRowProps<Value>) {
  const { title, value, getLabel } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
