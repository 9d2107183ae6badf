import { findStockAdvice } from '@/domain/advice/stock';
import type { Grow } from '@/domain/grows/grow';
import type { InventoryItem } from '@/domain/inventory/inventory';
import type { GrowState } from '@/domain/plan/dayPlan';
import { buildStagePlan, getDefaultDurations } from '@/domain/plan/stagePlan';
import { buildAdviceContext } from '../../support/adviceBuilders';
import {
  buildGrow,
  buildGrowState,
  buildPot,
  buildRecipe,
  buildRecipeWeek,
  getDateOfDay,
  START_DATE,
} from '../../support/builders';

const RECIPE = buildRecipe(
  [
    buildRecipeWeek({
      stage: 'flowering',
      doses: [
        { product: 'Bloom', mlPerL: 4 },
        { product: 'Boost', mlPerL: 4 },
      ],
    }),
  ],
  { brand: 'Acme' }
);

function buildItem(
  quantity: number,
  name = 'Bloom',
  brand = 'Acme'
): InventoryItem {
  return {
    id: `${name}-${quantity}`,
    name,
    unit: 'millilitres',
    quantity,
    lowThreshold: 0,
    packSize: 250,
    productLink: { brand, name, linkedOn: START_DATE },
    isLowNotified: false,
  };
}

/** From day 94, a 10 L pot takes 10 ml of each product on days 94, 96, 98 and 100. */
function buildState(
  fields: Partial<Grow> = {},
  pot = buildPot({ volumeL: 10 })
) {
  return buildGrowState({
    grow: buildGrow({ recipe: RECIPE, ...fields }),
    pots: [pot],
  });
}

function findAdvice(
  inventoryItems: InventoryItem[],
  state = buildState(),
  otherStates: GrowState[] = []
) {
  return findStockAdvice(
    buildAdviceContext(94, { state, inventoryItems, otherStates })
  );
}

it('returns null when the stock covers the last feed exactly', () => {
  expect(findAdvice([buildItem(40)])).toBeNull();
});

it('names the last feed when 1 ml is missing', () => {
  expect(findAdvice([buildItem(39)])).toMatchObject({
    runOutDate: getDateOfDay(100),
    stockMl: 39,
    missingMl: 1,
  });
});

it('names today for an empty item', () => {
  expect(findAdvice([buildItem(0)])).toMatchObject({
    runOutDate: getDateOfDay(94),
    missingMl: 40,
  });
});

it("omits today's feed once it is logged", () => {
  const pot = buildPot({ volumeL: 10, lastWateredOn: getDateOfDay(94) });
  expect(findAdvice([buildItem(30)], buildState({}, pot))).toBeNull();
});

it('adds up the items of one product', () => {
  expect(findAdvice([buildItem(10), buildItem(15)])?.missingMl).toBe(15);
});

it('names the product that runs out first', () => {
  expect(findAdvice([buildItem(30), buildItem(10, 'Boost')])?.item.name).toBe(
    'Boost'
  );
});

it('ignores an item without a link', () => {
  expect(findAdvice([{ ...buildItem(0), productLink: null }])).toBeNull();
});

it('ignores the same product name of another brand', () => {
  expect(findAdvice([buildItem(0, 'Bloom', 'Other')])).toBeNull();
});

it('ignores a disabled product', () => {
  expect(
    findAdvice([buildItem(0)], buildState({ disabledProducts: ['Bloom'] }))
  ).toBeNull();
});

it('applies the feed strength', () => {
  expect(
    findAdvice([buildItem(0)], buildState({ feedStrengthPct: 75 }))?.missingMl
  ).toBe(30);
});

it('counts another grow that uses the product', () => {
  expect(
    findAdvice([buildItem(40)], buildState(), [buildState({ id: 'other' })])
  ).toMatchObject({
    runOutDate: getDateOfDay(98),
    missingMl: 40,
    growCount: 2,
  });
});

it('returns null when another grow empties the item after this harvest', () => {
  const stagePlan = buildStagePlan(
    getDateOfDay(80),
    getDefaultDurations('photo', null)
  );
  expect(
    findAdvice([buildItem(40)], buildState(), [
      buildState({ id: 'other', stagePlan }),
    ])
  ).toBeNull();
});
