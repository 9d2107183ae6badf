import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';
import type { GrowLocation } from '@/domain/grows/grow';
import type { DailyForecast } from '@/domain/weather/weather';
import {
  fetchForecast,
  MIN_LOCATION_QUERY_LENGTH,
  searchLocations,
} from '@/services/weather/weather.service';
import type { ApiSchemas } from '@/types/api';
import { useIsOnline } from '../useIsOnline';
import { useLanguage } from '../useLanguage';
import { useToday } from '../useToday';

const FORECAST_REFRESH_MS = 60 * 60 * 1000;
const SEARCH_DEBOUNCE_MS = 300;

/** A forecast stays available offline until the day ends. */
export function useForecast(
  location: GrowLocation
): UseQueryResult<DailyForecast[]> {
  const scope = useAppScope();
  return useQuery({
    queryKey: ['forecast', location, useToday()],
    queryFn: () => fetchForecast(scope, location),
    enabled: useIsOnline(),
    staleTime: FORECAST_REFRESH_MS,
    refetchInterval: FORECAST_REFRESH_MS,
    gcTime: Infinity,
  });
}

/** Searches once typing pauses. */
export function useLocationSearch(
  query: string
): UseQueryResult<ApiSchemas['Location'][]> {
  const scope = useAppScope();
  const language = useLanguage();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timeout = setTimeout(
      () => setDebouncedQuery(query),
      SEARCH_DEBOUNCE_MS
    );
    return () => clearTimeout(timeout);
  }, [query]);

  return useQuery({
    queryKey: ['locations', debouncedQuery, language],
    queryFn: () => searchLocations(scope, debouncedQuery, language),
    enabled:
      useIsOnline() && debouncedQuery.length >= MIN_LOCATION_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
