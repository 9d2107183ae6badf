import { connectDatabase, type Database } from '@/database/connection';
import { hasWriteAccess } from '@/domain/billing/entitlement';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { Adapters } from './adapters/adapters';
import type { ApiClient } from './api/apiClient';
import { AppError } from './errors';

/** The dependencies of a service that runs without an account. */
export interface AppScope {
  adapters: Adapters;
  api: ApiClient;
}

/** The dependencies of a service that runs for the signed-in account. */
export interface AccountScope extends AppScope {
  accountId: string;
  database: Database;
}

export const ACCOUNT_STORES = [useSettingsStore, useEntitlementStore];

/** Points every per-account store at `accountId`, or at its defaults for null. */
export async function loadAccountStores(
  accountId: string | null
): Promise<void> {
  await Promise.all(ACCOUNT_STORES.map(store => store.loadAccount(accountId)));
}

export async function openAccountScope(
  scope: AppScope,
  accountId: string
): Promise<AccountScope> {
  await loadAccountStores(accountId);
  const client = await scope.adapters.databaseStorage.openDatabase(accountId);
  return { ...scope, accountId, database: await connectDatabase(client) };
}

export function getToday(scope: AppScope): LocalDate {
  return toLocalDate(scope.adapters.clock.getNow());
}

/** The entitlement guard. Every change to the grower's data runs in its transaction. */
export function runGuardedWrite<Result>(
  scope: AccountScope,
  write: (transaction: Database) => Result
): Result {
  if (!hasWriteAccess(useEntitlementStore.getState().entitlement))
    throw new AppError('read_only');
  return scope.database.transaction(write);
}
