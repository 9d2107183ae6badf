import type { SecureStorage } from '../adapters/secureStorage';

function buildKey(accountId: string): string {
  return `signed-in-${accountId}`;
}

/** Whether `accountId` has signed in on this phone. A system backup does not copy the marker. */
export async function hasSignInMarker(
  storage: SecureStorage,
  accountId: string
): Promise<boolean> {
  return (await storage.getItem(buildKey(accountId))) !== null;
}

export function writeSignInMarker(
  storage: SecureStorage,
  accountId: string
): Promise<void> {
  return storage.setItem(buildKey(accountId), 'true');
}

export function deleteSignInMarker(
  storage: SecureStorage,
  accountId: string
): Promise<void> {
  return storage.removeItem(buildKey(accountId));
}
