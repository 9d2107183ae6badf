import type { ApiSchemas } from '@/types/api';
import type { GrowLocation } from '../grows/grow';
import { addDays, getLaterDate, type LocalDate } from '../localDate';
import type { StagePlan } from '../plan/stagePlan';

export type DailyForecast = ApiSchemas['DailyForecast'];

export type WeatherAdvice = { dates: LocalDate[] } & (
  | { kind: 'cold' | 'heat'; temperatureC: number }
  | { kind: 'wind'; gustKmh: number }
  | { kind: 'rot' }
);

const COLD_LIMIT_C = 5;
const HEAT_LIMIT_C = 30;
const GUST_LIMIT_KMH = 50;
const WET_DAY_MM = 1;
const ROT_WET_DAY_COUNT = 2;
const LATE_FLOWERING_DAYS = 28;

/** The WMO weather codes of each condition. */
const CONDITIONS = [
  { name: 'clear', codes: [0, 1] },
  { name: 'partlyCloudy', codes: [2] },
  { name: 'cloudy', codes: [3] },
  { name: 'fog', codes: [45, 48] },
  { name: 'rain', codes: [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82] },
  { name: 'snow', codes: [71, 73, 75, 77, 85, 86] },
  { name: 'thunderstorm', codes: [95, 96, 99] },
] as const;

export type WeatherCondition = (typeof CONDITIONS)[number]['name'] | 'unknown';

export function getWeatherCondition(
  weatherCode: number | null
): WeatherCondition {
  return (
    CONDITIONS.find(({ codes }) => codes.some(code => code === weatherCode))
      ?.name ?? 'unknown'
  );
}

/** Rounds the coordinates to 0.1°, about 11 km, and drops any other field. */
export function roundLocation({
  name,
  latitude,
  longitude,
}: GrowLocation): GrowLocation {
  return {
    name,
    latitude: Math.round(latitude * 10) / 10,
    longitude: Math.round(longitude * 10) / 10,
  };
}

/** Returns the dates and values of `field` that satisfy `predicate`. A null value never does. */
function filterReadings(
  days: DailyForecast[],
  field: Exclude<keyof DailyForecast, 'date'>,
  predicate: (value: number) => boolean
): { dates: LocalDate[]; values: number[] } {
  const readings = days.flatMap(({ date, [field]: value }) =>
    value !== null && predicate(value) ? { date, value } : []
  );
  return {
    dates: readings.map(({ date }) => date),
    values: readings.map(({ value }) => value),
  };
}

/** Wet days after the planned harvest count too, since flowering lasts until it is confirmed. */
export function listWeatherAdvice(
  forecast: DailyForecast[],
  plan: StagePlan
): WeatherAdvice[] {
  // The seed germinates indoors.
  const days = forecast.filter(({ date }) => date >= plan.seedling);
  const lateFloweringStart = getLaterDate(
    plan.flowering,
    addDays(plan.drying, -LATE_FLOWERING_DAYS)
  );
  const cold = filterReadings(
    days,
    'minTemperatureC',
    value => value <= COLD_LIMIT_C
  );
  const heat = filterReadings(
    days,
    'maxTemperatureC',
    value => value >= HEAT_LIMIT_C
  );
  const wind = filterReadings(
    days,
    'maxWindGustKmh',
    value => value >= GUST_LIMIT_KMH
  );
  const rain = filterReadings(
    days.filter(({ date }) => date >= lateFloweringStart),
    'precipitationMm',
    value => value >= WET_DAY_MM
  );

  const advice: WeatherAdvice[] = [];
  if (cold.dates.length > 0)
    advice.push({
      kind: 'cold',
      dates: cold.dates,
      temperatureC: Math.min(...cold.values),
    });
  if (heat.dates.length > 0)
    advice.push({
      kind: 'heat',
      dates: heat.dates,
      temperatureC: Math.max(...heat.values),
    });
  if (wind.dates.length > 0)
    advice.push({
      kind: 'wind',
      dates: wind.dates,
      gustKmh: Math.max(...wind.values),
    });
  if (rain.dates.length >= ROT_WET_DAY_COUNT)
    advice.push({ kind: 'rot', dates: rain.dates });
  return advice;
}
