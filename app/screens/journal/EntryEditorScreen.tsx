import { EntryForm } from '@/components/entryEditor/EntryForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { getDefaultEntryType } from '@/domain/journal/entryForm';
import { useEntryFormContext } from '@/hooks/journal/useJournalQueries';
import type { RootScreenProps } from '@/types/navigation';

export function EntryEditorScreen({ route }: RootScreenProps<'EntryEditor'>) {
  const { growId, batchId, type, potId } = route.params;
  return (
    <Screen>
      <QueryView
        query={useEntryFormContext(growId, batchId)}
        fallbackHeader={<ScreenHeader isModal />}
      >
        {context => (
          <EntryForm
            context={context}
            preset={{
              type: type ?? getDefaultEntryType(context),
              potIds: potId ? [potId] : [],
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
