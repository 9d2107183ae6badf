import { useSessionStore } from '@/stores/session.store';
import {
  ACCOUNT_STORES,
  type AccountScope,
  type AppScope,
} from '../accountScope';
import type { Adapters } from '../adapters/adapters';
import {
  deleteDeletionTokens,
  readDeletionTokens,
  readTokens,
  writeDeletionTokens,
} from '../api/tokenStorage';
import { hasErrorCode } from '../errors';
import { getPhotoDirectoryUri } from '../photos/photoFile.service';
import { deleteTemporaryFiles } from '../temporaryFiles';
import { endSession, postRefreshToken } from './sessionEnd.service';
import { deleteSignInMarker } from './signInMarker';

/** Every step is repeatable, and an id is dropped last, so the next start finishes an interrupted erasure. */
export async function eraseDeletedAccounts({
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
    await deleteSignInMarker(secureStorage, accountId);
    if ((await readDeletionTokens(secureStorage))?.accountId === accountId)
      await deleteDeletionTokens(secureStorage);
    await useSessionStore.setState(({ deletedAccountIds }) => ({
      deletedAccountIds: deletedAccountIds.filter(id => id !== accountId),
    }));
  }
}

export async function endDeletedSession(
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

/**
 * Asks the server whether the deletion request of a signed-out account took
 * effect. Without an answer it rejects, and the next start asks again.
 */
export async function resolveUnconfirmedDeletion({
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
