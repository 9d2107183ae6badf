import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { useAppTheme } from '@/contexts/AppThemeContext';
import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '@/domain/localDate';
import { useLanguage } from '@/hooks/useLanguage';
import { Card } from './Card';
import { Sheet } from './Sheet';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate | null | undefined;
  maxDate?: LocalDate | null | undefined;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

/** A calendar in a sheet, open for as long as it is mounted. One tap picks a day. */
export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const { datePicker } = useAppTheme();
  return (
    // The year list is virtualized, so it must not be inside a scroll view.
    <Sheet layout="static" title={label} onClose={onClose}>
      <Card style={styles.card}>
        <ThemeProvider theme={datePicker}>
          <Calendar
            mode="single"
            locale={useLanguage()}
            date={parseLocalDate(value)}
            validRange={{
              ...(minDate && { startDate: parseLocalDate(minDate) }),
              ...(maxDate && { endDate: parseLocalDate(maxDate) }),
            }}
            startWeekOnMonday
            onChange={({ date }) => {
              onClose();
              if (date) onChange(toLocalDate(date));
            }}
          />
        </ThemeProvider>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent; this height holds a month of six weeks.
  card: {
    height: 430,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
});
