import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/ui';

export function EmptyJournalView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="book-outline"
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
    />
  );
}
