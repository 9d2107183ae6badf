import {
  getWeatherCondition,
  listWeatherAdvice,
  type DailyForecast,
} from '@/domain/weather/weather';
import { buildGrow, getDateOfDay } from '../../support/builders';
import { buildForecast } from '../../support/forecast';

const WET_DAY = { precipitationMm: 1 };

function listAdviceOfDay(dayNumber: number, days: Partial<DailyForecast>[]) {
  return listWeatherAdvice(
    buildForecast(getDateOfDay(dayNumber), days),
    buildGrow().stagePlan
  );
}

it.each([
  [{ minTemperatureC: 5 }, ['cold']],
  [{ minTemperatureC: 5.1 }, []],
  [{ maxTemperatureC: 30 }, ['heat']],
  [{ maxTemperatureC: 29.9 }, []],
  [{ maxWindGustKmh: 50 }, ['wind']],
  [{ maxWindGustKmh: 49.9 }, []],
  [{ minTemperatureC: null }, []],
])('for %j advises on %j', (day, expectedKinds) => {
  expect(listAdviceOfDay(20, [day]).map(({ kind }) => kind)).toEqual(
    expectedKinds
  );
});

it('reports every cold night with the lowest temperature', () => {
  expect(
    listAdviceOfDay(20, [{ minTemperatureC: 4 }, {}, { minTemperatureC: -1 }])
  ).toEqual([
    { kind: 'cold', dates: ['2027-03-20', '2027-03-22'], temperatureC: -1 },
  ]);
});

it('advises a rot check for two wet days in late flowering', () => {
  expect(listAdviceOfDay(90, [WET_DAY, {}, WET_DAY])).toEqual([
    { kind: 'rot', dates: ['2027-05-29', '2027-05-31'] },
  ]);
});

it('advises no rot check for one wet day', () => {
  expect(listAdviceOfDay(90, [WET_DAY, {}])).toEqual([]);
});

it('advises no rot check in early flowering', () => {
  expect(listAdviceOfDay(50, [WET_DAY, WET_DAY])).toEqual([]);
});

it.each([
  [0, 'clear'],
  [81, 'rain'],
  [42, 'unknown'],
  [null, 'unknown'],
])('reads weather code %s as %s', (code, expectedCondition) => {
  expect(getWeatherCondition(code)).toBe(expectedCondition);
});

it('gives no advice for days before the seedling stage', () => {
  expect(listAdviceOfDay(1, [{ minTemperatureC: 0 }])).toEqual([]);
});
