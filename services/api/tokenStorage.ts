import type { ApiSchemas } from '@/types/api';
import type { SecureStorage } from '../adapters/secureStorage';

export interface SessionTokens {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

const TOKENS_KEY = 'session-tokens';
const DELETION_TOKENS_KEY = 'deletion-tokens';

async function readStoredTokens(
  storage: SecureStorage,
  key: string
): Promise<SessionTokens | null> {
  const json = await storage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function readTokens(
  storage: SecureStorage
): Promise<SessionTokens | null> {
  return readStoredTokens(storage, TOKENS_KEY);
}

export function writeTokens(
  storage: SecureStorage,
  { account, accessToken, refreshToken }: ApiSchemas['SessionResponse']
): Promise<void> {
  const tokens: SessionTokens = {
    accountId: account.id,
    accessToken,
    refreshToken,
  };
  return storage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteTokens(storage: SecureStorage): Promise<void> {
  return storage.removeItem(TOKENS_KEY);
}

/** The tokens of the session that last requested its account's deletion. They outlast a sign-out. */
export function readDeletionTokens(
  storage: SecureStorage
): Promise<SessionTokens | null> {
  return readStoredTokens(storage, DELETION_TOKENS_KEY);
}

export function writeDeletionTokens(
  storage: SecureStorage,
  tokens: SessionTokens
): Promise<void> {
  return storage.setItem(DELETION_TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteDeletionTokens(storage: SecureStorage): Promise<void> {
  return storage.removeItem(DELETION_TOKENS_KEY);
}
