import { create } from 'zustand';

interface ChatQueueState {
  /** The message whose request is in flight. */
  activeMessageId: string | null;
  /** The part of its reply that has been streamed. It is never stored. */
  partialReply: string;
  /** True when the last attempt did not reach the server. */
  isDisconnected: boolean;
}

export const useChatQueueStore = create<ChatQueueState>()(() => ({
  activeMessageId: null,
  partialReply: '',
  isDisconnected: false,
}));

export function resetChatQueueStore(
  fields: Partial<ChatQueueState> = {}
): void {
  useChatQueueStore.setState({
    ...useChatQueueStore.getInitialState(),
    ...fields,
  });
}
