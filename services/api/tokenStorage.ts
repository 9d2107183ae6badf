import type { ApiSchemas } from '@/types/api';
import type { SecureStorage } from '../adapters/secureStorage';

export interface SessionTokens {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

const TOKENS_KEY = 'session-tokens';

export async function readTokens(
  storage: SecureStorage
): Promise<SessionTokens | null> {
  const json = await storage.getItem(TOKENS_KEY);
  return json === null ? null : JSON.parse(json);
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
