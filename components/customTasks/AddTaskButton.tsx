import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton } from '@/components/ui';
import { getLastTaskDate } from '@/domain/customTasks/customTask';
import type { Grow } from '@/domain/grows/grow';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/hooks/useToday';

interface AddTaskButtonProps {
  grow: Grow;
  /** The new task's due date. A past date, or one after the grow, hides the button. */
  date: LocalDate;
}

export function AddTaskButton({ grow, date }: AddTaskButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (date < today || date > getLastTaskDate(grow, today)) return null;
  return (
    <WriteGuard>
      <AppButton
        fill
        variant="tonal"
        icon="bookmark-outline"
        label={t('customTasks.add')}
        onPress={() =>
          navigation.navigate('CustomTaskEditor', { growId: grow.id, date })
        }
      />
    </WriteGuard>
  );
}
