import { useSessionStore } from '@/stores/session.store';
import type { ApiSchemas } from '@/types/api';
import { loadAccountStores } from '../accountScope';
import type { Adapters } from '../adapters/adapters';
import type { ApiClient } from '../api/apiClient';
import { deleteTokens, type SessionTokens } from '../api/tokenStorage';
import { cancelReminders } from '../reminders/reminder.service';

/** Ends the session on this phone and keeps the account's local data. */
export async function endSession(adapters: Adapters): Promise<void> {
  const { account } = useSessionStore.getState();
  await deleteTokens(adapters.secureStorage);
  useSessionStore.setState({ account: null });
  await loadAccountStores(null);
  await cancelReminders(adapters.notifier);
  if (account) await adapters.databaseStorage.closeDatabase(account.id);
}

export async function postRefreshToken(
  api: ApiClient,
  url: '/auth/refresh' | '/auth/sign-out',
  { refreshToken }: SessionTokens
): Promise<void> {
  const data: ApiSchemas['RefreshTokenRequest'] = { refreshToken };
  await api.sendAnonymousRequest({ method: 'POST', url, data });
}
