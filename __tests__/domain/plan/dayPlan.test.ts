import fc from 'fast-check';
import { toRecipe } from '@/domain/catalog/catalog';
import { PHOTOPERIODS } from '@/domain/grows/grow';
import { listDates } from '@/domain/localDate';
import { MEDIUMS } from '@/domain/medium';
import { buildDayPlan } from '@/domain/plan/dayPlan';
import { programCatalog } from '@/services/catalog/catalog.service';
import {
  buildGrow,
  buildGrowState,
  buildPot,
  START_DATE,
} from '../../support/builders';

const setupArbitrary = fc.record({
  medium: fc.constantFrom(...MEDIUMS),
  photoperiod: fc.constantFrom(...PHOTOPERIODS),
  feedStrengthPct: fc.integer({ min: 10, max: 200 }),
  floweringWeeks: fc.integer({ min: 4, max: 14 }),
  volumeL: fc.double({ min: 0.1, max: 300, noNaN: true }),
});

/** For a random setup, the cards of every day of a grow on each bundled program. */
const growsArbitrary = setupArbitrary.map(
  ({ floweringWeeks, volumeL, ...fields }) =>
    programCatalog.search('').map(program => {
      const strain = {
        id: null,
        name: 'Strain',
        floweringWeeks,
        heightClass: null,
      };
      const grow = buildGrow({ ...fields, strain, recipe: toRecipe(program) });
      const state = buildGrowState({ grow, pots: [buildPot({ volumeL })] });
      return listDates(START_DATE, grow.stagePlan.finished).map(date =>
        buildDayPlan(state, date, START_DATE)
      );
    })
);

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

it('has only finite, non-negative amounts on every day of every program', () => {
  fc.assert(
    fc.property(growsArbitrary, grows => {
      expect(
        listNumbers(grows).filter(value => !Number.isFinite(value) || value < 0)
      ).toEqual([]);
    }),
    { numRuns: 4 }
  );
});

it('plans at most 7 flush days on every program', () => {
  fc.assert(
    fc.property(growsArbitrary, grows => {
      const flushDayCounts = grows.map(
        days => days.filter(day => day.watering?.feed.kind === 'flush').length
      );
      expect(Math.max(...flushDayCounts)).toBeLessThanOrEqual(7);
    }),
    { numRuns: 6 }
  );
});
