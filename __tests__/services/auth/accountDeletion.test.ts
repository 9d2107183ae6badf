import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { listGrowSummaries } from '@/database/grows/grow.repository';
import { openAccountScope } from '@/services/accountScope';
import { readDeletionTokens, readTokens } from '@/services/api/tokenStorage';
import { deleteAccount } from '@/services/auth/accountDeletion.service';
import { restoreSession, signOut } from '@/services/auth/session.service';
import { exportBackup } from '@/services/backup/export.service';
import { refreshEntitlement } from '@/services/billing/billing.service';
import { rebuildReminders } from '@/services/reminders/reminder.service';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import { createFilledDevice, readAccountData } from '../../support/backup';
import { buildErrorResponse } from '../../support/fakeApiServer';
import { signInOnDevice } from '../../support/testDevice';

let device: Awaited<ReturnType<typeof createFilledDevice>>;

beforeEach(async () => {
  device = await createFilledDevice();
  device.server.setRoute('DELETE /account', () => ({ status: 204 }));
  device.adapters.notifier.permission = 'granted';
  useSettingsStore.setState({ region: 'NL' });
  await rebuildReminders(device.scope);
  await exportBackup(device.scope);
});

function reopenAccount() {
  return openAccountScope(device.scope, device.scope.accountId);
}

function dropResponse(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

async function expectErasedAccount() {
  const { fileStorage, notifier, secureStorage } = device.adapters;
  // The `dev` item holds the fake app store's own record of the purchase.
  const storedItems = await AsyncStorage.multiGet(
    (await AsyncStorage.getAllKeys()).filter(key => key !== 'dev')
  );
  expect(JSON.stringify(storedItems)).not.toContain('grower');
  expect(await readTokens(secureStorage)).toBeNull();
  expect(fileStorage.listUris()).toEqual([]);
  expect(notifier.scheduled.size).toBe(0);
  expect(listGrowSummaries((await reopenAccount()).database)).toEqual([]);
}

it('erases the data, photos, settings, tokens and reminders after the server confirms', async () => {
  await deleteAccount(device.scope);

  await expectErasedAccount();
});

it.each([
  ['offline', dropResponse],
  [
    'database_unavailable',
    () => buildErrorResponse(503, 'database_unavailable'),
  ],
  [
    'invalid_refresh_token',
    () => buildErrorResponse(401, 'invalid_refresh_token'),
  ],
])(
  'keeps the data when the request fails with %s',
  async (code, handleRequest) => {
    const expectedData = await readAccountData(device.scope);
    device.server.setRoute('DELETE /account', handleRequest);

    await expect(deleteAccount(device.scope)).rejects.toMatchObject({ code });

    expect(await readAccountData(await reopenAccount())).toEqual(expectedData);
  }
);

it('keeps the data of another account on the same phone', async () => {
  const expectedData = await readAccountData(device.scope);
  await signOut(device.scope);

  await deleteAccount(await signInOnDevice(device, 'other@example.com'));

  expect(await readAccountData(await reopenAccount())).toEqual(expectedData);
});

describe('after a lost response', () => {
  beforeEach(async () => {
    device.server.setRoute('DELETE /account', dropResponse);
    await deleteAccount(device.scope).catch(() => undefined);
    for (const route of ['DELETE /account', 'POST /billing/purchases'])
      device.server.setRoute(route, () =>
        buildErrorResponse(401, 'account_deleted')
      );
  });

  it('finishes when the user tries again', async () => {
    await deleteAccount(device.scope);

    await expectErasedAccount();
  });

  it('finishes with the next background request', async () => {
    await refreshEntitlement(device.scope);

    await expectErasedAccount();
  });
});

describe('after a lost response and a sign-out', () => {
  const refuseRefresh = () => buildErrorResponse(401, 'account_deleted');

  async function signOutOffline() {
    device.server.setRoute('POST /auth/refresh', dropResponse);
    await signOut(device.scope);
    await waitFor(() =>
      expect(device.server.listRequests('POST /auth/refresh')).toHaveLength(1)
    );
  }

  beforeEach(async () => {
    device.server.setRoute('DELETE /account', dropResponse);
    await deleteAccount(device.scope).catch(() => undefined);
  });

  it('finishes at once', async () => {
    device.server.setRoute('POST /auth/refresh', refuseRefresh);

    await signOut(device.scope);

    await waitFor(expectErasedAccount);
  });

  it('finishes at the next start when the sign-out was offline', async () => {
    await signOutOffline();
    device.server.setRoute('POST /auth/refresh', refuseRefresh);

    await restoreSession(device.adapters);

    await waitFor(expectErasedAccount);
  });

  it('keeps the data and no token when the account still exists', async () => {
    const expectedData = await readAccountData(device.scope);

    await signOut(device.scope);

    await waitFor(async () =>
      expect(await readDeletionTokens(device.adapters.secureStorage)).toBeNull()
    );
    expect(await readAccountData(await reopenAccount())).toEqual(expectedData);
  });
});

describe('after an interrupted erasure', () => {
  it.each<[string, () => jest.SpyInstance]>([
    ['tokens', () => jest.spyOn(device.adapters.secureStorage, 'removeItem')],
    [
      'reminders',
      () => jest.spyOn(device.adapters.notifier, 'listScheduledIds'),
    ],
    [
      'database',
      () => jest.spyOn(device.adapters.databaseStorage, 'deleteDatabase'),
    ],
    ['files', () => jest.spyOn(device.adapters.fileStorage, 'deleteDirectory')],
  ])(
    'finishes at the next start from the step that erases the %s',
    async (_stepName, spyOnStep) => {
      spyOnStep().mockRejectedValueOnce(new Error('interrupted'));
      await expect(deleteAccount(device.scope)).rejects.toThrow('interrupted');

      await restoreSession(device.adapters);

      await expectErasedAccount();
    }
  );

  it('starts signed out while the erasure keeps failing', async () => {
    jest
      .spyOn(device.adapters.databaseStorage, 'deleteDatabase')
      .mockRejectedValue(new Error('interrupted'));
    await expect(deleteAccount(device.scope)).rejects.toThrow('interrupted');

    await restoreSession(device.adapters);

    expect(useSessionStore.getState()).toMatchObject({
      account: null,
      deletedAccountIds: ['account-grower'],
    });
  });
});
