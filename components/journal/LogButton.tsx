import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton } from '@/components/ui';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/hooks/useToday';

interface LogButtonProps {
  growId: string;
  /** The day of the card. Only today's has the button. */
  date: LocalDate;
}

export function LogButton({ growId, date }: LogButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (date !== useToday()) return null;
  return (
    <WriteGuard>
      <AppButton
        fill
        variant="tonal"
        icon="add"
        label={t('journal.log')}
        onPress={() => navigation.navigate('EntryEditor', { growId })}
      />
    </WriteGuard>
  );
}
