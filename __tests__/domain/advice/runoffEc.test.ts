import type { AdviceReading } from '@/domain/advice/context';
import { findRunoffEcAdvice } from '@/domain/advice/runoffEc';
import type { Grow } from '@/domain/grows/grow';
import { buildAdviceContext, buildReading } from '../../support/adviceBuilders';
import { buildGrow, buildPot, buildRecipe } from '../../support/builders';

/** A feed that went in at EC 1.7. */
function buildFeed(
  dayNumber: number,
  runoffEc: number,
  fields: Partial<AdviceReading> = {}
) {
  return buildReading(dayNumber, runoffEc, { ecIn: 1.7, ...fields });
}

/** On day 30, in coco by default. */
function findAdvice(runoffEc: AdviceReading[], fields: Partial<Grow> = {}) {
  const grow = buildGrow({ medium: 'coco', recipe: buildRecipe(), ...fields });
  const pots = [buildPot(), buildPot({ label: 'B' })];
  return findRunoffEcAdvice(
    buildAdviceContext(30, { state: { grow, pots }, readings: { runoffEc } })
  );
}

const HIGH_FEEDS = [buildFeed(28, 2.6), buildFeed(27, 2.4)];
const POT_B = { potId: 'pot-B' };
const PLAIN_WATER = { type: 'watering', ecIn: 0.3 } as const;

it.each([
  ['coco', 2.2],
  ['hydro', 2.2],
  ['soil', 2.7],
  ['mix', 2.7],
] as const)('returns null in %s at runoff EC %d', (medium, runoffEc) => {
  expect(
    findAdvice([buildFeed(30, runoffEc), buildFeed(29, runoffEc)], { medium })
  ).toBeNull();
});

it.each([
  ['coco', 2.21],
  ['hydro', 2.21],
  ['soil', 2.71],
  ['mix', 2.71],
] as const)(
  'offers a strength of 75 in %s at runoff EC %d',
  (medium, runoffEc) => {
    const feeds = [buildFeed(30, runoffEc), buildFeed(29, runoffEc)];
    expect(findAdvice(feeds, { medium })?.feedStrengthPct).toBe(75);
  }
);

it('names both feeds, oldest first', () => {
  expect(findAdvice(HIGH_FEEDS)?.feeds).toEqual([
    { date: '2027-03-27', ecIn: 1.7, runoffEc: 2.4 },
    { date: '2027-03-28', ecIn: 1.7, runoffEc: 2.6 },
  ]);
});

it('returns null when only the latest runoff is high', () => {
  expect(findAdvice([buildFeed(30, 2.6), buildFeed(29, 2)])).toBeNull();
});

it('returns null for one high runoff in each of two pots', () => {
  expect(
    findAdvice([buildFeed(30, 2.6), buildFeed(29, 2.6, POT_B)])
  ).toBeNull();
});

it('keeps a high pot after a normal reading of another pot', () => {
  expect(
    findAdvice([buildFeed(30, 1.8, POT_B), ...HIGH_FEEDS])?.pot.label
  ).toBe('A');
});

it('names the high pot that was measured last', () => {
  const feeds = [
    buildFeed(30, 2.6, POT_B),
    buildFeed(29, 2.6, POT_B),
    ...HIGH_FEEDS,
  ];
  expect(findAdvice(feeds)?.pot.label).toBe('B');
});

it('returns null after a feed with normal runoff', () => {
  expect(findAdvice([buildFeed(30, 1.9), ...HIGH_FEEDS])).toBeNull();
});

it('returns null after plain water with normal runoff', () => {
  expect(
    findAdvice([buildFeed(30, 1.9, PLAIN_WATER), ...HIGH_FEEDS])
  ).toBeNull();
});

it('does not compare runoff to plain water', () => {
  expect(
    findAdvice([
      buildFeed(30, 1.9, PLAIN_WATER),
      buildFeed(29, 1.9, PLAIN_WATER),
    ])
  ).toBeNull();
});

it('ignores a feed whose EC was not measured', () => {
  expect(
    findAdvice([buildFeed(30, 2.6), buildFeed(29, 2.6, { ecIn: null })])
  ).toBeNull();
});

it('uses a feed that is 14 days old', () => {
  expect(findAdvice([buildFeed(30, 2.6), buildFeed(16, 2.6)])?.kind).toBe(
    'runoffEc'
  );
});

it('ignores a feed that is 15 days old', () => {
  expect(findAdvice([buildFeed(30, 2.6), buildFeed(15, 2.6)])).toBeNull();
});

it('returns advice at a strength of 76', () => {
  expect(findAdvice(HIGH_FEEDS, { feedStrengthPct: 76 })?.kind).toBe(
    'runoffEc'
  );
});

it('returns null at a strength of 75', () => {
  expect(findAdvice(HIGH_FEEDS, { feedStrengthPct: 75 })).toBeNull();
});

it("returns null when today's mix is plain water", () => {
  expect(findAdvice(HIGH_FEEDS, { recipe: null })).toBeNull();
});
