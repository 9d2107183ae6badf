import type { Adapters } from '@/services/adapters/adapters';
import { systemClock } from '@/services/adapters/clock';
import type { DeviceAdapterOptions } from '@/services/adapters/deviceAdapters';
import { expoDocumentPicker } from '@/services/adapters/documentPicker';
import { expoImageEncoder } from '@/services/adapters/imageEncoder';
import { ExpoNetworkStatus } from '@/services/adapters/networkStatus';
import { Asset } from 'expo-asset';
import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import { FakeCrashReporter } from '../fakes/fakeCrashReporter';
import { FakeNotifier } from '../fakes/fakeNotifier';
import { fakeSecureStorage } from '../fakes/fakeSecureStorage';
import { SqlJsDatabaseStorage } from '../fakes/sqlJsDatabaseStorage';
import { createBrowserApiTransport } from './browserApiTransport';
import { BrowserFileStorage } from './browserFileStorage';
import { BrowserPhotoPicker } from './browserPhotoPicker';
import { createBrowserSharing } from './browserSharing';

async function createDatabaseStorage(): Promise<SqlJsDatabaseStorage> {
  const sqlJs = await initSqlJs({
    locateFile: () => Asset.fromModule(sqlWasmAsset).uri,
  });
  const store = createStore('canoplan-databases', 'files');
  return new SqlJsDatabaseStorage(sqlJs, {
    get: accountId => get(accountId, store),
    set: (accountId, bytes) => set(accountId, bytes, store),
    delete: accountId => del(accountId, store),
  });
}

export async function createBrowserAdapters({
  apiUrl,
  billing,
}: DeviceAdapterOptions): Promise<Adapters> {
  const fileStorage = await new BrowserFileStorage().loadFiles();
  return {
    apiTransport: createBrowserApiTransport(apiUrl),
    billing,
    clock: systemClock,
    crashReporter: new FakeCrashReporter(),
    // A browser reports no currency.
    currency: { code: 'EUR', symbol: '€' },
    databaseStorage: await createDatabaseStorage(),
    documentPicker: expoDocumentPicker,
    fileStorage,
    imageEncoder: expoImageEncoder,
    networkStatus: new ExpoNetworkStatus(),
    notifier: new FakeNotifier(),
    photoPicker: new BrowserPhotoPicker(),
    secureStorage: fakeSecureStorage,
    sharing: createBrowserSharing(fileStorage),
  };
}
