import {
  addStock,
  calculateDeductions,
  isLowStock,
  listBrandedProducts,
  sortInventory,
  type InventoryItem,
  type StockUnit,
} from '@/domain/inventory/inventory';
import {
  buildInventoryFormSchema,
  getAdjustmentStep,
} from '@/domain/inventory/inventoryForm';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildRecipe, TODAY } from '../../support/builders';

function buildItem(fields: Partial<InventoryItem> = {}): InventoryItem {
  return {
    id: 'item',
    name: 'Grow',
    unit: 'millilitres',
    quantity: 100,
    lowThreshold: 10,
    packSize: 100,
    productLink: { brand: 'Athena', name: 'Grow A', linkedOn: TODAY },
    isLowNotified: false,
    ...fields,
  };
}

/** The deductions of a 20 ml dose, by item id. */
function deductDose(
  items: InventoryItem[],
  { brand = 'Athena', product = 'Grow A', date = TODAY } = {}
) {
  const entry = { date, volumeL: 10, doses: [{ product, mlPerL: 2 }] };
  return Object.fromEntries(
    calculateDeductions(items, brand, [entry]).map(({ item, amountMl }) => [
      item.id,
      amountMl,
    ])
  );
}

describe('calculateDeductions', () => {
  it('deducts ml/L times litres', () => {
    expect(deductDose([buildItem()])).toEqual({ item: 20 });
  });

  it('deducts no more than the item holds', () => {
    expect(deductDose([buildItem({ quantity: 5 })])).toEqual({ item: 5 });
  });

  it('uses up the emptiest of two linked items first', () => {
    const items = [
      buildItem({ id: 'full' }),
      buildItem({ id: 'open', quantity: 5 }),
    ];
    expect(deductDose(items)).toEqual({ open: 5, full: 15 });
  });

  it('skips an item without a link', () => {
    expect(deductDose([buildItem({ productLink: null })])).toEqual({});
  });

  it('skips a product of the same name from another brand', () => {
    expect(deductDose([buildItem()], { brand: 'Cyco' })).toEqual({});
  });

  it('matches a recipe without a brand by product name, ignoring case', () => {
    expect(deductDose([buildItem()], { brand: '', product: 'grow a' })).toEqual(
      { item: 20 }
    );
  });

  it('skips an entry dated before the link', () => {
    expect(deductDose([buildItem()], { date: '2027-06-11' })).toEqual({});
  });
});

it.each([
  [9, true],
  [10, true],
  [10.1, false],
])(
  'isLowStock for quantity %d and threshold 10 is %s',
  (quantity, expected) => {
    expect(isLowStock(buildItem({ quantity }))).toBe(expected);
  }
);

it('reaches exactly 0 after 32 steps down from 32 fluid ounces', () => {
  const step = getAdjustmentStep('fluidOunces', DEFAULT_SETTINGS);
  let quantity = addStock(0, 32 * step);
  for (let index = 0; index < 32; index++) quantity = addStock(quantity, -step);
  expect(quantity).toBe(0);
});

it('is low after 32 steps up to a threshold of 32 fluid ounces', () => {
  const step = getAdjustmentStep('fluidOunces', DEFAULT_SETTINGS);
  let quantity = 0;
  for (let index = 0; index < 32; index++) quantity = addStock(quantity, step);
  expect(isLowStock({ quantity, lowThreshold: 32 * step })).toBe(true);
});

it('sorts low items first, then by name', () => {
  const items = [
    buildItem({ name: 'Micro' }),
    buildItem({ name: 'Zyme', quantity: 1 }),
    buildItem({ name: 'bloom' }),
  ];
  expect(sortInventory(items).map(item => item.name)).toEqual([
    'Zyme',
    'bloom',
    'Micro',
  ]);
});

it('lists a product once per brand', () => {
  const recipes = ['Athena', 'Cyco', 'Athena'].map(brand =>
    buildRecipe(undefined, { brand })
  );
  expect(listBrandedProducts(recipes).map(product => product.brand)).toEqual([
    'Athena',
    'Cyco',
  ]);
});

describe('buildInventoryFormSchema', () => {
  function parseQuantity(quantity: string, unit: StockUnit) {
    return buildInventoryFormSchema(unit, DEFAULT_SETTINGS).safeParse({
      name: 'Item',
      unit,
      quantity,
      lowThreshold: '0',
      product: null,
    });
  }

  it.each([
    ['1,250', 'millilitres', 1250],
    ['1,250', 'litres', 1250],
    ['32', 'fluidOunces', 946.353],
    ['1', 'gallons', 3785.412],
    ['2.5', 'kilograms', 2500],
    ['1', 'ounces', 28.35],
    ['1', 'pounds', 453.592],
  ] as const)('stores %s %s as %d', (text, unit, expected) => {
    expect(parseQuantity(text, unit).data?.quantity).toBeCloseTo(expected);
  });

  it.each([
    ['-1', 'millilitres', 'outOfRange'],
    ['1001', 'litres', 'outOfRange'],
    ['1.5', 'count', 'notAnInteger'],
    ['', 'grams', 'required'],
  ] as const)('rejects "%s" %s with %s', (text, unit, expected) => {
    expect(parseQuantity(text, unit).error?.issues[0]?.message).toBe(expected);
  });
});
