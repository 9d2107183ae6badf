import AsyncStorage from '@react-native-async-storage/async-storage';
import { listGrowSummaries } from '@/database/grows/grow.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { restoreSession, signOut } from '@/services/auth/session.service';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useSettingsStore } from '@/stores/settings.store';
import {
  createSubscribedDevice,
  setEntitlement,
  signInOnDevice,
} from '../support/testDevice';

/** Stores a grow and AI consent for the first account, signs out, and signs in as `email`. */
async function switchAccount(email: string) {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 27 });
  useSettingsStore.setState({ aiConsentAt: '2027-06-01T00:00:00Z' });
  await signOut(device.scope);
  return signInOnDevice(device, email);
}

describe('a second account on the same phone', () => {
  it('has no grows', async () => {
    expect(
      listGrowSummaries((await switchAccount('second@example.com')).database)
    ).toEqual([]);
  });

  it('has no AI consent', async () => {
    await switchAccount('second@example.com');

    expect(useSettingsStore.getState().aiConsentAt).toBeNull();
  });

  it('has no entitlement', async () => {
    await switchAccount('second@example.com');

    expect(useEntitlementStore.getState().entitlement.tier).toBe('none');
  });
});

describe('an account that signs in again', () => {
  it('has its grows', async () => {
    expect(
      listGrowSummaries((await switchAccount('grower@example.com')).database)
    ).toMatchObject([{ name: 'Tent' }]);
  });

  it('has its settings', async () => {
    await switchAccount('grower@example.com');

    expect(useSettingsStore.getState().aiConsentAt).toBe(
      '2027-06-01T00:00:00Z'
    );
  });
});

it.each([
  ['signed in', false],
  ['signed out', true],
])(
  'has no AI consent from a system backup made while %s',
  async (_state, isSignedOut) => {
    const device = await createSubscribedDevice();
    useSettingsStore.setState({ aiConsentAt: '2027-06-01T00:00:00Z' });
    if (isSignedOut) await signOut(device.scope);
    // A system backup holds nothing from secure storage.
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter(key => key.startsWith('secure:'))
    );

    await restoreSession(device.adapters);
    await signInOnDevice(device);

    expect(useSettingsStore.getState().aiConsentAt).toBeNull();
  }
);

it('refuses a write while the subscription is expired', async () => {
  const device = await createSubscribedDevice();
  setEntitlement(device, 'plus', 'expired');

  expect(() =>
    createSampleGrow(device.scope, { name: 'Tent', dayNumber: 1 })
  ).toThrow('read_only');
});
