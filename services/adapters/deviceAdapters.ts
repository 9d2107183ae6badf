import { environment } from '@/config/environment';
import type { Adapters } from './adapters';
import { createApiTransport } from './apiTransport';
import type { Billing } from './billing';
import { systemClock } from './clock';
import { createSentryCrashReporter } from './crashReporter';
import { readDeviceCurrency } from './currency';
import { ExpoDatabaseStorage } from './databaseStorage';
import { expoDocumentPicker } from './documentPicker';
import { ExpoFileStorage } from './fileStorage';
import { expoImageEncoder } from './imageEncoder';
import { ExpoNetworkStatus } from './networkStatus';
import { ExpoNotifier } from './notifier';
import { expoPhotoPicker } from './photoPicker';
import { expoSecureStorage } from './secureStorage';
import { expoSharing } from './sharing';

export interface DeviceAdapterOptions {
  apiUrl: string;
  /** Passed in because it needs a local native module, which Expo Go cannot load. */
  billing: Billing;
}

export function createDeviceAdapters({
  apiUrl,
  billing,
}: DeviceAdapterOptions): Adapters {
  return {
    apiTransport: createApiTransport(apiUrl),
    billing,
    clock: systemClock,
    crashReporter: createSentryCrashReporter(environment.sentryDsn),
    currency: readDeviceCurrency(),
    databaseStorage: new ExpoDatabaseStorage(),
    documentPicker: expoDocumentPicker,
    fileStorage: new ExpoFileStorage(),
    imageEncoder: expoImageEncoder,
    networkStatus: new ExpoNetworkStatus(),
    notifier: new ExpoNotifier(),
    photoPicker: expoPhotoPicker,
    secureStorage: expoSecureStorage,
    sharing: expoSharing,
  };
}
