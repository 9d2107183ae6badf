import { useState } from 'react';
import { useFormatter } from '@/hooks/useFormatter';
import { DatePicker, type DatePickerProps } from './DatePicker';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps, Omit<DatePickerProps, 'onClose'> {}

export function DateField(props: DateFieldProps) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        icon="calendar-outline"
        value={formatDate(props.value, 'full')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
