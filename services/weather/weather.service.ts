import type { GrowLocation } from '@/domain/grows/grow';
import type { Language } from '@/domain/settings';
import { roundLocation, type DailyForecast } from '@/domain/weather/weather';
import type { ApiSchemas } from '@/types/api';
import type { AppScope } from '../accountScope';

export const MIN_LOCATION_QUERY_LENGTH = 2;

export async function searchLocations(
  { api }: AppScope,
  query: string,
  language: Language
): Promise<ApiSchemas['Location'][]> {
  const { locations } = await api.sendRequest<ApiSchemas['LocationsResponse']>({
    method: 'GET',
    url: '/locations',
    params: { query, language },
  });
  return locations;
}

export async function fetchForecast(
  { api }: AppScope,
  location: GrowLocation
): Promise<DailyForecast[]> {
  const { latitude, longitude } = roundLocation(location);
  const { days } = await api.sendRequest<ApiSchemas['ForecastResponse']>({
    method: 'GET',
    url: '/weather',
    params: { lat: latitude, lon: longitude },
  });
  return days;
}
