import initSqlJs from 'sql.js';
import { DevNetwork } from '@/dev/fakes/devNetwork';
import { FakeBilling } from '@/dev/fakes/fakeBilling';
import { FakeClock } from '@/dev/fakes/fakeClock';
import { FakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { FakeDocumentPicker } from '@/dev/fakes/fakeDocumentPicker';
import { FakeFileStorage } from '@/dev/fakes/fakeFileStorage';
import { FakeImageEncoder } from '@/dev/fakes/fakeImageEncoder';
import { FakeNotifier } from '@/dev/fakes/fakeNotifier';
import { FakePhotoPicker } from '@/dev/fakes/fakePhotoPicker';
import { fakeSecureStorage } from '@/dev/fakes/fakeSecureStorage';
import { FakeSharing } from '@/dev/fakes/fakeSharing';
import { SqlJsDatabaseStorage } from '@/dev/fakes/sqlJsDatabaseStorage';
import type { Entitlement } from '@/domain/billing/entitlement';
import { openAccountScope } from '@/services/accountScope';
import type { Adapters } from '@/services/adapters/adapters';
import { readDeviceCurrency } from '@/services/adapters/currency';
import type { DatabaseStorage } from '@/services/adapters/databaseStorage';
import {
  createAppScope,
  verifySignInCode,
} from '@/services/auth/session.service';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useSessionStore } from '@/stores/session.store';
import { TODAY } from './builders';
import { FakeApiServer, VALID_CODE } from './fakeApiServer';

/** A fresh install at 07:00 on `TODAY`, with fakes for every other adapter. */
export function createDeviceWithStorage<Storage extends DatabaseStorage>(
  databaseStorage: Storage
) {
  const server = new FakeApiServer();
  const clock = new FakeClock(new Date(`${TODAY}T07:00`));
  const network = new DevNetwork({
    apiTransport: server,
    networkStatus: {
      isOnline: () => true,
      addChangeListener: () => () => undefined,
    },
  });
  const fileStorage = new FakeFileStorage();
  const adapters = {
    apiTransport: network.apiTransport,
    billing: new FakeBilling(clock),
    clock,
    crashReporter: new FakeCrashReporter(),
    currency: readDeviceCurrency(),
    databaseStorage,
    documentPicker: new FakeDocumentPicker(fileStorage),
    fileStorage,
    imageEncoder: new FakeImageEncoder(fileStorage),
    networkStatus: network,
    notifier: new FakeNotifier(),
    photoPicker: new FakePhotoPicker(fileStorage),
    secureStorage: fakeSecureStorage,
    sharing: new FakeSharing(),
  } satisfies Adapters;
  return { adapters, server };
}

export async function createTestDevice() {
  return createDeviceWithStorage(new SqlJsDatabaseStorage(await initSqlJs()));
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export function setEntitlement(
  { adapters }: { adapters: { billing: FakeBilling } },
  tier: Entitlement['tier'],
  status: Entitlement['status']
) {
  useEntitlementStore.setState({
    entitlement: adapters.billing.setEntitlement({
      tier,
      status,
      period: 'yearly',
    }),
  });
}

/** Signs in through the session service and opens the account's database. */
export async function signInOnDevice(
  { adapters }: { adapters: Adapters },
  email = 'grower@example.com'
) {
  const appScope = createAppScope(adapters);
  useSessionStore.setState({ isAgeConfirmed: true });
  await verifySignInCode(appScope, { email, code: VALID_CODE });
  return openAccountScope(appScope, useSessionStore.getState().account!.id);
}

/** A device that is signed in with a Premium trial. `scope` is for calling services. */
export async function createSubscribedDevice() {
  const device = await createTestDevice();
  const scope = await signInOnDevice(device);
  setEntitlement(device, 'premium', 'trial');
  return { ...device, scope };
}

/** Makes every SQL statement that matches `pattern` fail as on a full disk. */
export function failStatements({ adapters }: TestDevice, pattern: RegExp) {
  adapters.databaseStorage.onStatement = source => {
    if (pattern.test(source)) throw new Error('database or disk is full');
  };
}
