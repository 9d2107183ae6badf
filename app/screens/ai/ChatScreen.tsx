import { ChatView } from '@/components/chat/ChatView';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import type { RootScreenProps } from '@/types/navigation';

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  return (
    <Screen>
      <QueryView
        query={useGrowState(route.params.growId)}
        fallbackHeader={<ScreenHeader />}
      >
        {state => <ChatView state={state} />}
      </QueryView>
    </Screen>
  );
}
