import { findWateringIntervalAdvice } from '@/domain/advice/wateringInterval';
import type { GrowState } from '@/domain/plan/dayPlan';
import { buildAdviceContext } from '../../support/adviceBuilders';
import { buildGrow, buildPot, getDateOfDay } from '../../support/builders';

function buildEvents(dayNumbers: number[]) {
  return dayNumbers
    .map(dayNumber => ({ potId: 'pot-A', date: getDateOfDay(dayNumber) }))
    .reverse();
}

/** Pot A in soil, whose interval is 3 days from day 18 and 2 days from day 46. */
function findAdvice({
  dayNumber = 32,
  wateredDays = [20, 24, 28, 32],
  wetDays = [23, 27, 31],
  state = {},
}: {
  dayNumber?: number;
  wateredDays?: number[];
  wetDays?: number[];
  state?: Partial<GrowState>;
} = {}) {
  return findWateringIntervalAdvice(
    buildAdviceContext(dayNumber, {
      state,
      waterings: buildEvents(wateredDays),
      postponements: buildEvents(wetDays),
    })
  );
}

function buildPots(...labels: string[]) {
  return labels.map(label => buildPot({ label }));
}

it('offers one more day after three postponed waterings', () => {
  expect(findAdvice()).toEqual({
    kind: 'wateringInterval',
    observedOn: '2027-03-31',
    stage: 'vegetative',
    wetDates: ['2027-03-23', '2027-03-27', '2027-03-31'],
    currentIntervalDays: 3,
    intervalDays: 4,
  });
});

it('returns null after two postponed waterings', () => {
  expect(findAdvice({ wetDays: [27, 31] })).toBeNull();
});

it('counts a postponed watering that is not logged yet', () => {
  expect(
    findAdvice({ dayNumber: 31, wateredDays: [20, 24, 28] })?.intervalDays
  ).toBe(4);
});

it('counts a postponed first watering', () => {
  expect(findAdvice({ wateredDays: [24, 28, 32] })?.intervalDays).toBe(4);
});

it('counts three postponements of one watering once', () => {
  expect(
    findAdvice({ wateredDays: [20, 23, 26], wetDays: [29, 30, 31] })
  ).toBeNull();
});

it('ignores a postponement on a day with a watering', () => {
  expect(findAdvice({ wateredDays: [20, 24, 27, 32] })).toBeNull();
});

it('returns null after a watering that was not postponed', () => {
  expect(
    findAdvice({ dayNumber: 35, wateredDays: [20, 24, 28, 32, 35] })
  ).toBeNull();
});

it('offers the shortest of the three drying times', () => {
  const history = {
    wateredDays: [20, 26, 31, 38],
    wetDays: [23, 24, 25, 29, 30, 37],
  };
  expect(findAdvice({ dayNumber: 38, ...history })?.intervalDays).toBe(5);
});

it('offers at most 14 days', () => {
  const history = { wateredDays: [47, 63, 79], wetDays: [62, 78, 94] };
  expect(findAdvice({ dayNumber: 94, ...history })?.intervalDays).toBe(14);
});

it('returns null once the grow has the offered interval', () => {
  const grow = buildGrow({ wateringIntervals: { vegetative: 4 } });
  expect(findAdvice({ state: { grow } })).toBeNull();
});

it('returns advice when half of the pots stay wet', () => {
  expect(
    findAdvice({ state: { pots: buildPots('A', 'B') } })?.intervalDays
  ).toBe(4);
});

it('returns null when fewer than half of the pots stay wet', () => {
  expect(findAdvice({ state: { pots: buildPots('A', 'B', 'C') } })).toBeNull();
});

it('ignores postponements from the previous stage', () => {
  const history = { wateredDays: [33, 37, 41, 45], wetDays: [36, 40, 44] };
  expect(findAdvice({ dayNumber: 46, ...history })).toBeNull();
});

describe('with the last postponement on day 58', () => {
  const history = { wateredDays: [50, 53, 56, 59], wetDays: [52, 55, 58] };

  it('returns advice 14 days later', () => {
    expect(findAdvice({ dayNumber: 72, ...history })?.intervalDays).toBe(3);
  });

  it('returns null 15 days later', () => {
    expect(findAdvice({ dayNumber: 73, ...history })).toBeNull();
  });
});
