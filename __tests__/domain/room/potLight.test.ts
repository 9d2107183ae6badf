import { getLightTargets } from '@/domain/plan/light';
import { estimatePotLight } from '@/domain/room/potLight';
import { buildLamp, buildPot } from '../../support/builders';

const TARGETS = getLightTargets('vegetative', 'photo');

it.each([
  [30, 243, 'low'],
  [50, 405, 'inRange'],
  [100, 810, 'high'],
])(
  'rates 810 µmol/s over 1 m² at %d percent as %d, %s',
  (dimmerPct, ppfd, status) => {
    expect(
      estimatePotLight(buildPot(), [buildLamp({ dimmerPct })], TARGETS)
    ).toEqual({ ppfd, status });
  }
);

it('rates a pot outside every footprint as unlit', () => {
  expect(
    estimatePotLight(buildPot({ xCm: 150 }), [buildLamp()], TARGETS)
  ).toEqual({ ppfd: 0, status: 'unlit' });
});

it('gives no estimate without a lamp', () => {
  expect(estimatePotLight(buildPot(), [], TARGETS)).toBeNull();
});
