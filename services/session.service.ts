import type { Language } from '@/domain/settings';
import { useSessionStore } from '@/stores/session.store';
import type { ApiSchemas } from '@/types/api';
import {
  ACCOUNT_STORES,
  loadAccountStores,
  type AccountScope,
  type AppScope,
} from './accountScope';
import type { Adapters } from './adapters/adapters';
import { ApiClient } from './api/apiClient';
import { deleteTokens, readTokens, writeTokens } from './api/tokenStorage';
import { hasErrorCode } from './errors';
import { getPhotoDirectoryUri } from './photoFile.service';
import { cancelReminders } from './reminder.service';
import { deleteTemporaryFiles } from './temporaryFiles';

export function createAppScope(adapters: Adapters): AppScope {
  const api = new ApiClient(adapters, error => {
    const { account } = useSessionStore.getState();
    return account && error.code === 'account_deleted'
      ? endDeletedSession(adapters, account.id)
      : endSession(adapters);
  });
  return { adapters, api };
}

/** Loads the stored session without the network. */
export async function restoreSession(adapters: Adapters): Promise<void> {
  await useSessionStore.persist.rehydrate();
  if (!useSessionStore.persist.hasHydrated())
    throw new Error('store "session" could not be read');

  // The iOS keychain keeps tokens through a reinstall, and a system backup restores the account without them.
  const { account, deletedAccountIds } = useSessionStore.getState();
  const isSignedIn =
    account !== null &&
    !deletedAccountIds.includes(account.id) &&
    (await readTokens(adapters.secureStorage)) !== null;
  if (!isSignedIn) await endSession(adapters);
  // A failed erasure must not block the start; the next one repeats it.
  await eraseObsoleteData(adapters).catch(error =>
    adapters.crashReporter.reportError(error)
  );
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
  await cancelReminders(adapters.notifier);
  if (account) await adapters.databaseStorage.closeDatabase(account.id);
}

export async function signOut({ adapters, api }: AppScope): Promise<void> {
  const tokens = await readTokens(adapters.secureStorage);
  await endSession(adapters);
  await deleteTemporaryFiles(adapters.fileStorage);
  if (!tokens) return;
  const data: ApiSchemas['RefreshTokenRequest'] = {
    refreshToken: tokens.refreshToken,
  };
  // Signing out works offline: the token is already deleted here and expires on the server.
  void api
    .sendAnonymousRequest({ method: 'POST', url: '/auth/sign-out', data })
    .catch(() => undefined);
}

/**
 * Erases temporary files and the data of deleted accounts. Every step is repeatable,
 * and an id is dropped last, so the next start finishes an interrupted erasure.
 */
async function eraseObsoleteData({
  databaseStorage,
  fileStorage,
}: Adapters): Promise<void> {
  await deleteTemporaryFiles(fileStorage);
  for (const accountId of useSessionStore.getState().deletedAccountIds) {
    await databaseStorage.deleteDatabase(accountId);
    await fileStorage.deleteDirectory(
      getPhotoDirectoryUri(fileStorage, accountId)
    );
    await Promise.all(
      ACCOUNT_STORES.map(store => store.eraseAccount(accountId))
    );
    await useSessionStore.setState(({ deletedAccountIds }) => ({
      deletedAccountIds: deletedAccountIds.filter(id => id !== accountId),
    }));
  }
}

async function endDeletedSession(
  adapters: Adapters,
  accountId: string
): Promise<void> {
  await useSessionStore.setState(({ deletedAccountIds }) => ({
    deletedAccountIds: [...deletedAccountIds, accountId],
  }));
  if (useSessionStore.getState().account?.id === accountId)
    await endSession(adapters);
  await eraseObsoleteData(adapters);
}

/** Erases local data only after the server confirms the deletion. */
export async function deleteAccount({
  adapters,
  api,
  accountId,
}: AccountScope): Promise<void> {
  try {
    await api.sendRequest({ method: 'DELETE', url: '/account' });
  } catch (error) {
    // `account_deleted` confirms an earlier request whose response was lost.
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  await endDeletedSession(adapters, accountId);
}
