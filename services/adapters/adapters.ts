import type { Currency } from '@/domain/currency';
import type { ApiTransport } from './apiTransport';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DatabaseStorage } from './databaseStorage';
import type { DocumentPicker } from './documentPicker';
import type { FileStorage } from './fileStorage';
import type { ImageEncoder } from './imageEncoder';
import type { NetworkStatus } from './networkStatus';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** Everything outside the app's own code. The entry point passes it to `App`. */
export interface Adapters {
  apiTransport: ApiTransport;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  currency: Currency | null;
  databaseStorage: DatabaseStorage;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  imageEncoder: ImageEncoder;
  networkStatus: NetworkStatus;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  sharing: Sharing;
}
