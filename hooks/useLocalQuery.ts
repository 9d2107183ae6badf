import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountScope } from '@/contexts/ScopeContext';
import type { Database } from '@/database/connection';

/** The prefix of every query on the device database. Each write invalidates all of them. */
export const LOCAL_QUERY_KEY = 'local';

/** Reads from the account's database. `readData` returns null, not undefined, for no result. */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Data,
  isEnabled = true
): UseQueryResult<Data> {
  const { database } = useAccountScope();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    enabled: isEnabled,
    staleTime: Infinity,
    // An unused result is dropped, so that a form never opens on stale values.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** For a costly read that no form starts from: on a covered screen it reloads only when the screen returns. */
export function useFocusedLocalQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Data
): UseQueryResult<Data> {
  return useLocalQuery(key, readData, useIsFocused());
}
