import {
  buildZonePolygon,
  getVpdChartAxes,
  listAxisTicks,
} from '@/domain/calculators/vpdChart';

function listEdgeHumidities(zone: 'vegetative' | 'dry', leafOffsetC: number) {
  return buildZonePolygon(zone, getVpdChartAxes(null), leafOffsetC)
    .filter(point => point.tempC === 25)
    .map(point => Math.round(point.rh));
}

it('spans the vegetative zone from 63 to 51 % at 25 °C', () => {
  expect(listEdgeHumidities('vegetative', 2)).toEqual([63, 51]);
});

it('moves the zones with the leaf offset', () => {
  expect(listEdgeHumidities('vegetative', 0)).toEqual([75, 62]);
});

it('clips an open-ended zone to the axis', () => {
  expect(listEdgeHumidities('dry', 2)).toEqual([41, 30]);
});

it('extends the axes to include an outlying marker', () => {
  expect(getVpdChartAxes({ tempC: 5, rh: 98 })).toEqual({
    tempC: { min: 3, max: 32 },
    rh: { min: 30, max: 100 },
  });
});

it('widens the tick step on a long axis', () => {
  expect(listAxisTicks({ min: 0, max: 90 }, 10)).toEqual([20, 40, 60, 80]);
});
