import type { Adapters } from '@/services/adapters/adapters';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useDevStore } from './dev.store';
import { DevClock } from './fakes/devClock';
import { DevNetwork } from './fakes/devNetwork';
import { FakeBilling } from './fakes/fakeBilling';

export interface DevAdapters extends Adapters {
  billing: FakeBilling;
}

const DEFAULT_API_PORT = '8000';
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. In a browser, `?apiPort=` selects its port. */
function getApiUrl(): string {
  if (!isBrowser)
    return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${DEFAULT_API_PORT}`;
  const port =
    new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT;
  return `http://${location.hostname}:${Number(port)}`;
}

export async function createDevAdapters(): Promise<DevAdapters> {
  await useDevStore.persist.rehydrate();
  const createAdapters = isBrowser
    ? (await import('./browser/browserAdapters')).createBrowserAdapters
    : (await import('@/services/adapters/deviceAdapters')).createDeviceAdapters;

  const clock = new DevClock();
  const billing = new FakeBilling(clock);
  const adapters = await createAdapters({ apiUrl: getApiUrl(), billing });
  const network = new DevNetwork(adapters);
  return {
    ...adapters,
    billing,
    clock,
    networkStatus: network,
    apiTransport: network.apiTransport,
  };
}
