import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  ChipButton,
  DateField,
  PickerField,
  Sheet,
  TimePicker,
} from '@/components/ui';
import { useAppScope } from '@/contexts/ScopeContext';
import { toEntryTime, type EntryTime } from '@/domain/journal/entryBatch';
import { buildEntryTime } from '@/domain/journal/entryForm';
import { useDayLabels } from '@/hooks/journal/useDayLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

interface EntryTimeButtonProps {
  /** Null means now. */
  value: EntryTime | null;
  onChange: (time: EntryTime) => void;
}

export function EntryTimeButton({ value, onChange }: EntryTimeButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatDay } = useDayLabels();
  const { clock } = useAppScope().adapters;
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isClockOpen, setIsClockOpen] = useState(false);
  const { date, loggedAt } = value ?? toEntryTime(clock.getNow());
  const instant = new Date(loggedAt);
  const time = formatDate(instant, 'time');

  return (
    <>
      <ChipButton
        icon="time-outline"
        label={t('journal.editor.when')}
        value={t('journal.editor.dateTime', {
          date: formatDay(date, 'short'),
          time,
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('journal.editor.when')}
          onClose={() => setIsSheetOpen(false)}
        >
          <DateField
            label={t('journal.editor.date')}
            value={date}
            maxDate={today}
            onChange={newDate =>
              onChange(
                buildEntryTime(
                  newDate,
                  instant.getHours(),
                  instant.getMinutes(),
                  clock.getNow()
                )
              )
            }
          />
          <PickerField
            icon="time-outline"
            label={t('journal.editor.time')}
            value={time}
            onPress={() => setIsClockOpen(true)}
          />
          <AppButton
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
      {isClockOpen && (
        <TimePicker
          label={t('journal.editor.time')}
          value={instant}
          onChange={(hours, minutes) =>
            onChange(buildEntryTime(date, hours, minutes, clock.getNow()))
          }
          onClose={() => setIsClockOpen(false)}
        />
      )}
    </>
  );
}
