import { findDimmerAdvice } from '@/domain/advice/dimmer';
import type { GrowState } from '@/domain/plan/dayPlan';
import type { Lamp } from '@/domain/room/room';
import { buildAdviceContext } from '../../support/adviceBuilders';
import { buildGrow, buildLamp, buildPot } from '../../support/builders';

/** A lamp whose PPFD is 10 × `dimmerPct`. The range on day 30 is 400 to 600. */
function findAdvice(
  lamp: Partial<Lamp>,
  state: Partial<GrowState> = {},
  dayNumber = 30
) {
  const lamps = [buildLamp({ ppf: 1000, ...lamp }), ...(state.lamps ?? [])];
  return findDimmerAdvice(
    buildAdviceContext(dayNumber, { state: { ...state, lamps } })
  );
}

it.each([32, 72])('returns null at a dimmer setting of %i', dimmerPct => {
  expect(findAdvice({ dimmerPct })).toBeNull();
});

it.each([
  [31, 'low', 310],
  [73, 'high', 730],
])('reports a dimmer setting of %i as %s', (dimmerPct, status, ppfd) => {
  expect(findAdvice({ dimmerPct })).toMatchObject({
    status,
    ppfd,
    dimmerPct: 50,
    adjustedPpfd: 500,
  });
});

it('names the pot furthest from the range', () => {
  const state = {
    pots: [buildPot(), buildPot({ label: 'B', xCm: 90 })],
    lamps: [buildLamp({ ppf: 200, xCm: 130 })],
  };
  expect(findAdvice({}, state)?.pot.label).toBe('B');
});

it('returns null for a weak lamp at full power', () => {
  expect(findAdvice({ ppf: 200 })).toBeNull();
});

it('returns null for an HPS lamp at its lowest setting', () => {
  expect(
    findAdvice({ technology: 'hps', ppf: 2000, dimmerPct: 50 })
  ).toBeNull();
});

it('ignores a pot outside every footprint', () => {
  const pots = [buildPot(), buildPot({ label: 'B', xCm: 200 })];
  expect(findAdvice({ dimmerPct: 45 }, { pots })).toBeNull();
});

it('returns null during germination', () => {
  expect(findAdvice({}, {}, 2)).toBeNull();
});

it('returns null outdoors', () => {
  expect(
    findAdvice({}, { grow: buildGrow({ setting: 'outdoor' }) })
  ).toBeNull();
});
