import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DatePicker,
  IconChip,
  ListCard,
  ListRow,
  Sheet,
} from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { LocalDate } from '@/domain/localDate';
import type { StageChange } from '@/domain/plan/progress';
import { getEarliestStartDate } from '@/domain/plan/stagePlan';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

interface StageDateSheetProps {
  grow: Grow;
  stageChange: StageChange;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** Asks on which day an overdue stage change happened. */
export function StageDateSheet({
  grow,
  stageChange,
  onSelect,
  onClose,
}: StageDateSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('today.stageChange.whichDay');

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        <ListRow
          title={t('common.today')}
          subtitle={formatDate(today, 'long')}
          leading={<IconChip icon="today-outline" tone="primary" />}
          onPress={() => onSelect(today)}
        />
        <ListRow
          title={t('today.stageChange.asPlanned')}
          subtitle={formatDate(stageChange.dueDate, 'long')}
          leading={<IconChip icon="flag-outline" tone="amber" />}
          onPress={() => onSelect(stageChange.dueDate)}
        />
        <ListRow
          title={t('today.stageChange.otherDay')}
          leading={<IconChip icon="calendar-outline" tone="neutral" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DatePicker
          label={title}
          value={stageChange.dueDate}
          minDate={getEarliestStartDate(grow.stagePlan, stageChange.stage)}
          maxDate={today}
          onChange={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
