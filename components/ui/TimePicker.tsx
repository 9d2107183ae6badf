import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useLanguage } from '@/hooks/useLanguage';

interface TimePickerProps {
  label: string;
  value: Date;
  onChange: (hours: number, minutes: number) => void;
  onClose: () => void;
}

/** A clock dialog, open for as long as it is mounted. */
export function TimePicker({
  label,
  value,
  onChange,
  onClose,
}: TimePickerProps) {
  const { t } = useTranslation();
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={useLanguage()}
      label={label}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.done')}
      hours={value.getHours()}
      minutes={value.getMinutes()}
      onDismiss={onClose}
      onConfirm={({ hours, minutes }) => {
        onClose();
        // The picker reports midnight as hour 24.
        onChange(hours % 24, minutes);
      }}
    />
  );
}
