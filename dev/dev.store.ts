import type { Entitlement } from '@/domain/billing/entitlement';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DevState {
  dayOffset: number;
  isOffline: boolean;
  /** What the fake store has sold, by account id. */
  storeEntitlements: Record<string, Entitlement>;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
}

/** The state of the fakes, which survives a reload. */
export const useDevStore = create<DevState>()(
  persist(
    (): DevState => ({
      dayOffset: 0,
      isOffline: false,
      storeEntitlements: {},
      purchaseOutcome: 'purchased',
    }),
    {
      name: 'dev',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }
  )
);

export function subscribeToDevField(
  field: keyof DevState,
  listener: () => void
): () => void {
  return useDevStore.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener();
  });
}
