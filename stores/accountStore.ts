import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a persisted store that holds one account's state at a time. */
export function createAccountStore<State extends object>(
  name: string,
  getDefaults: () => State
) {
  const buildKey = (accountId: string | null) =>
    `${name}:${accountId ?? 'signed-out'}`;

  const useStore = create<State>()(
    persist(getDefaults, {
      name: buildKey(null),
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // The default merge keeps the current state, which is the previous account's.
      merge: storedState => ({
        ...getDefaults(),
        ...(storedState as Partial<State>),
      }),
    })
  );

  return Object.assign(useStore, {
    async loadAccount(accountId: string | null): Promise<void> {
      useStore.persist.setOptions({ name: buildKey(accountId) });
      await useStore.persist.rehydrate();
      if (!useStore.persist.hasHydrated())
        throw new Error(`store "${name}" could not be read`);
    },
    async eraseAccount(accountId: string): Promise<void> {
      await AsyncStorage.removeItem(buildKey(accountId));
    },
  });
}
