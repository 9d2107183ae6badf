import type { Language } from '@/domain/settings';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { ApiSchemas } from '@/types/api';
import {
  ACCOUNT_STORES,
  loadAccountStores,
  type AccountScope,
  type AppScope,
} from './accountScope';
import type { Adapters } from './adapters/adapters';
import { ApiClient } from './api/apiClient';
import {
  deleteDeletionTokens,
  deleteTokens,
  readDeletionTokens,
  readTokens,
  writeDeletionTokens,
  writeTokens,
  type SessionTokens,
} from './api/tokenStorage';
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

/** Loads the stored session without waiting for the network. */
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
  if (account && !isSignedIn) {
    // A system backup holds the settings, but must not restore AI consent.
    await loadAccountStores(account.id);
    useSettingsStore.setState({ aiConsentAt: null });
  }
  if (!isSignedIn) await endSession(adapters);
  // A failed erasure must not block the start; the next one repeats it.
  await deleteTemporaryFiles(adapters.fileStorage)
    .then(() => eraseDeletedAccounts(adapters))
    .catch(error => adapters.crashReporter.reportError(error));
  void resolveUnconfirmedDeletion(createAppScope(adapters)).catch(
    () => undefined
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

async function postRefreshToken(
  api: ApiClient,
  url: '/auth/refresh' | '/auth/sign-out',
  { refreshToken }: SessionTokens
): Promise<void> {
  const data: ApiSchemas['RefreshTokenRequest'] = { refreshToken };
  await api.sendAnonymousRequest({ method: 'POST', url, data });
}

/**
 * Asks the server whether the deletion request of a signed-out account took
 * effect. Without an answer it rejects, and the next start asks again.
 */
async function resolveUnconfirmedDeletion({
  adapters,
  api,
}: AppScope): Promise<void> {
  const tokens = await readDeletionTokens(adapters.secureStorage);
  if (!tokens || tokens.accountId === useSessionStore.getState().account?.id)
    return;
  try {
    await postRefreshToken(api, '/auth/refresh', tokens);
    await postRefreshToken(api, '/auth/sign-out', tokens);
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted'))
      return endDeletedSession(adapters, tokens.accountId);
    if (!hasErrorCode(error, 'invalid_refresh_token')) throw error;
  }
  await deleteDeletionTokens(adapters.secureStorage);
}

export async function signOut(scope: AppScope): Promise<void> {
  const { adapters, api } = scope;
  const tokens = await readTokens(adapters.secureStorage);
  await endSession(adapters);
  await deleteTemporaryFiles(adapters.fileStorage);
  if (!tokens) return;
  // Signing out works offline, since the token expires on the server. An ended session cannot report a deletion.
  void resolveUnconfirmedDeletion(scope)
    .then(() => postRefreshToken(api, '/auth/sign-out', tokens))
    .catch(() => undefined);
}

/** Every step is repeatable, and an id is dropped last, so the next start finishes an interrupted erasure. */
async function eraseDeletedAccounts({
  databaseStorage,
  fileStorage,
  secureStorage,
}: Adapters): Promise<void> {
  for (const accountId of useSessionStore.getState().deletedAccountIds) {
    await databaseStorage.deleteDatabase(accountId);
    await fileStorage.deleteDirectory(
      getPhotoDirectoryUri(fileStorage, accountId)
    );
    await Promise.all(
      ACCOUNT_STORES.map(store => store.eraseAccount(accountId))
    );
    if ((await readDeletionTokens(secureStorage))?.accountId === accountId)
      await deleteDeletionTokens(secureStorage);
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
  if (useSessionStore.getState().account?.id === accountId) {
    await endSession(adapters);
    await deleteTemporaryFiles(adapters.fileStorage);
  }
  await eraseDeletedAccounts(adapters);
}

/** Erases local data only after the server confirms the deletion. */
export async function deleteAccount({
  adapters,
  api,
  accountId,
}: AccountScope): Promise<void> {
  const tokens = await readTokens(adapters.secureStorage);
  if (tokens) await writeDeletionTokens(adapters.secureStorage, tokens);
  try {
    await api.sendRequest({ method: 'DELETE', url: '/account' });
  } catch (error) {
    // `account_deleted` confirms an earlier request whose response was lost.
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  await endDeletedSession(adapters, accountId);
}
