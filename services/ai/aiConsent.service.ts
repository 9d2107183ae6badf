import { deleteQueuedMessages } from '@/database/ai/chat.repository';
import { useSettingsStore } from '@/stores/settings.store';
import type { AccountScope, AppScope } from '../accountScope';

export function hasAiConsent(): boolean {
  return useSettingsStore.getState().aiConsentAt !== null;
}

export function grantAiConsent({ adapters }: AppScope): void {
  useSettingsStore.setState({
    aiConsentAt: adapters.clock.getNow().toISOString(),
  });
}

/** Aborts the requests in flight and clears the queue. It needs no subscription. */
export function withdrawAiConsent({ database }: AccountScope): void {
  useSettingsStore.setState({ aiConsentAt: null });
  deleteQueuedMessages(database);
}
