import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ApiSchemas } from '@/types/api';

type Account = ApiSchemas['AccountResponse'];

interface SessionState {
  isAgeConfirmed: boolean;
  account: Account | null;
  /** Accounts that the server has deleted and whose local data is not yet erased. */
  deletedAccountIds: string[];
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      isAgeConfirmed: false,
      account: null,
      deletedAccountIds: [],
    }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }
  )
);
