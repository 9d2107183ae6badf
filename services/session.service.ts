import type { Language } from '@/domain/settings';
import { useSessionStore } from '@/stores/session.store';
import type { ApiSchemas } from '@/types/api';
import { loadAccountStores, type AppScope } from './accountScope';
import type { Adapters } from './adapters/adapters';
import { ApiClient } from './api/apiClient';
import { deleteTokens, readTokens, writeTokens } from './api/tokenStorage';

export function createAppScope(adapters: Adapters): AppScope {
  return { adapters, api: new ApiClient(adapters, () => endSession(adapters)) };
}

/** Loads the stored session without the network. */
export async function restoreSession({
  secureStorage,
}: Adapters): Promise<void> {
  await useSessionStore.persist.rehydrate();
  if (!useSessionStore.persist.hasHydrated())
    throw new Error('store "session" could not be read');

  if (useSessionStore.getState().account === null) {
    // The iOS keychain survives a reinstall; the stored account does not.
    await deleteTokens(secureStorage);
  } else if ((await readTokens(secureStorage)) === null) {
    // A system backup restores the stored account without its tokens.
    useSessionStore.setState({ account: null });
  }
}

export function requestSignInCode(
  { api }: AppScope,
  email: string,
  language: Language
): Promise<ApiSchemas['SignInCodeResponse']> {
  const data: ApiSchemas['SignInCodeRequest'] = { email, language };
  return api.sendAnonymousRequest({
    method: 'POST',
    url: '/auth/request-code',
    data,
  });
}

export async function verifySignInCode(
  { adapters, api }: AppScope,
  data: ApiSchemas['VerifyCodeRequest']
): Promise<void> {
  const session = await api.sendAnonymousRequest<ApiSchemas['SessionResponse']>(
    { method: 'POST', url: '/auth/verify', data }
  );
  await writeTokens(adapters.secureStorage, session);
  useSessionStore.setState({ account: session.account });
}

/** Ends the session on this phone and keeps the account's local data. */
async function endSession(adapters: Adapters): Promise<void> {
  const { account } = useSessionStore.getState();
  await deleteTokens(adapters.secureStorage);
  useSessionStore.setState({ account: null });
  await loadAccountStores(null);
  if (account) await adapters.databaseStorage.closeDatabase(account.id);
}

export async function signOut({ adapters, api }: AppScope): Promise<void> {
  const tokens = await readTokens(adapters.secureStorage);
  await endSession(adapters);
  if (!tokens) return;
  const data: ApiSchemas['RefreshTokenRequest'] = {
    refreshToken: tokens.refreshToken,
  };
  // Signing out works offline: the token is already deleted here and expires on the server.
  void api
    .sendAnonymousRequest({ method: 'POST', url: '/auth/sign-out', data })
    .catch(() => undefined);
}
