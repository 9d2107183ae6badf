import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { AppButton } from './AppButton';
import { Sheet } from './Sheet';
import { TimeGrid } from './TimeGrid';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerProps {
  label: string;
  value: Date;
  onChange: (hours: number, minutes: number) => void;
  onClose: () => void;
}

/** A sheet of hours and five-minute steps, open for as long as it is mounted. */
export function TimePicker({
  label,
  value,
  onChange,
  onClose,
}: TimePickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [hours, setHours] = useState(value.getHours());
  const [minutes, setMinutes] = useState(value.getMinutes());

  function confirmTime(): void {
    onClose();
    onChange(hours, minutes);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <TimeGrid unit="hour" options={HOURS} value={hours} onChange={setHours} />
      <TimeGrid
        unit="minute"
        options={MINUTES}
        value={minutes}
        onChange={setMinutes}
      />
      <AppButton
        label={t('common.timePicker.confirm', {
          time: formatDate(set(value, { hours, minutes }), 'time'),
        })}
        onPress={confirmTime}
      />
    </Sheet>
  );
}
