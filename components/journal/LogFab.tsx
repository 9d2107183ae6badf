import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { Fab } from '@/components/ui';
import type { EntryType } from '@/domain/journal/entry';

interface LogFabProps {
  growId: string;
  potId?: string | undefined;
  type?: EntryType | undefined;
}

export function LogFab(props: LogFabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WriteGuard>
      <Fab
        label={t('journal.log')}
        onPress={() => navigation.navigate('EntryEditor', props)}
      />
    </WriteGuard>
  );
}
