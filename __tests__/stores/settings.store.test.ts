import { loadAccountStores } from '@/services/accountScope';
import { useSettingsStore } from '@/stores/settings.store';
import { setPhoneLocale } from '../support/fakeLocalization';

it.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
] as const)(
  'starts a new account on a phone with %s measurements in %s units',
  async (measurementSystem, expectedUnitSystem) => {
    setPhoneLocale('en', measurementSystem);

    await loadAccountStores('new-account');

    expect(useSettingsStore.getState().unitSystem).toBe(expectedUnitSystem);
  }
);

it('keeps chosen metric units on a phone with US measurements', async () => {
  setPhoneLocale('en', 'us');
  await loadAccountStores('account');
  await useSettingsStore.setState({ unitSystem: 'metric' });

  await loadAccountStores('account');

  expect(useSettingsStore.getState().unitSystem).toBe('metric');
});
