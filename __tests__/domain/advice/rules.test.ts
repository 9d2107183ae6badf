import {
  isAdviceDismissed,
  type AdviceDismissal,
} from '@/domain/advice/dismissal';
import { listAdvice } from '@/domain/advice/rules';
import { buildAdviceContext, buildReading } from '../../support/adviceBuilders';
import {
  buildGrow,
  buildLamp,
  buildPot,
  getDateOfDay,
} from '../../support/builders';

/** Day 60, with high humidity, high pH and too little light. */
function listKinds(dismissals: AdviceDismissal[], grow = buildGrow()) {
  const context = buildAdviceContext(60, {
    state: { grow, lamps: [buildLamp({ dimmerPct: 20 })] },
    readings: {
      rh: [buildReading(59, 70)],
      ph: [buildReading(59, 7.5), buildReading(57, 7.5)],
    },
  });
  return listAdvice(context, dismissals).map(advice => advice.kind);
}

it('lists the two most urgent kinds', () => {
  expect(listKinds([])).toEqual(['humidity', 'ph']);
});

it('replaces a dismissed kind with the next one', () => {
  expect(
    listKinds([{ kind: 'humidity', dismissedOn: getDateOfDay(60) }])
  ).toEqual(['ph', 'dimmer']);
});

it('keeps advice dismissed while no newer reading exists', () => {
  expect(
    listKinds([{ kind: 'humidity', dismissedOn: getDateOfDay(59) }])
  ).toEqual(['ph', 'dimmer']);
});

it('lists nothing for a finished grow', () => {
  expect(listKinds([], buildGrow({ finishedOn: getDateOfDay(60) }))).toEqual(
    []
  );
});

it('ignores the readings of a removed pot', () => {
  const context = buildAdviceContext(30, {
    state: { pots: [buildPot({ removedOn: getDateOfDay(30) })] },
    readings: { heightCm: [buildReading(29, 90)] },
  });
  expect(listAdvice(context, [])).toEqual([]);
});

describe.each([
  ['humidity', 1],
  ['earlyFlip', 3],
  ['runoffEc', 7],
  ['ph', 7],
  ['wateringInterval', 7],
  ['dimmer', 14],
  ['stock', 7],
] as const)(
  'dismissed %s advice, with a period of %i days',
  (kind, dayCount) => {
    const dismissals = [{ kind, dismissedOn: getDateOfDay(30) }];

    it('stays dismissed when observed within the period', () => {
      const observedOn = getDateOfDay(29 + dayCount);
      expect(isAdviceDismissed({ kind, observedOn }, dismissals)).toBe(true);
    });

    it('returns when observed after the period', () => {
      const observedOn = getDateOfDay(30 + dayCount);
      expect(isAdviceDismissed({ kind, observedOn }, dismissals)).toBe(false);
    });
  }
);
