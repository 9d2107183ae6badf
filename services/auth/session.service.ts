import type { Language } from '@/domain/settings';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { ApiSchemas } from '@/types/api';
import type { AppScope } from '../accountScope';
import type { Adapters } from '../adapters/adapters';
import { ApiClient } from '../api/apiClient';
import { readTokens, writeTokens } from '../api/tokenStorage';
import { deleteTemporaryFiles } from '../temporaryFiles';
import {
  endDeletedSession,
  eraseDeletedAccounts,
  resolveUnconfirmedDeletion,
} from './accountDeletion.service';
import { endSession, postRefreshToken } from './sessionEnd.service';
import { hasSignInMarker, writeSignInMarker } from './signInMarker';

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

/** At an account's first sign-in on this phone, stored AI consent can only come from a system backup. */
async function clearRestoredConsent(
  { secureStorage }: Adapters,
  accountId: string
): Promise<void> {
  if (await hasSignInMarker(secureStorage, accountId)) return;
  await useSettingsStore.loadAccount(accountId);
  await useSettingsStore.setState({ aiConsentAt: null });
  await writeSignInMarker(secureStorage, accountId);
}

export async function verifySignInCode(
  { adapters, api }: AppScope,
  data: ApiSchemas['VerifyCodeRequest']
): Promise<void> {
  const session = await api.sendAnonymousRequest<ApiSchemas['SessionResponse']>(
    { method: 'POST', url: '/auth/verify', data }
  );
  await clearRestoredConsent(adapters, session.account.id);
  await writeTokens(adapters.secureStorage, session);
  useSessionStore.setState({ account: session.account });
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
