import { addDays } from '@/domain/localDate';
import type { DailyForecast } from '@/domain/weather/weather';

/** One mild, dry day from `startDate` on for each element of `overrides`. */
export function buildForecast(
  startDate: string,
  overrides: Partial<DailyForecast>[]
): DailyForecast[] {
  return overrides.map((fields, index) => ({
    date: addDays(startDate, index),
    minTemperatureC: 14,
    maxTemperatureC: 24,
    precipitationMm: 0,
    precipitationProbabilityPct: 0,
    meanHumidityPct: 50,
    maxWindGustKmh: 20,
    weatherCode: 0,
    ...fields,
  }));
}
