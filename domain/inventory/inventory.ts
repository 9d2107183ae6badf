import type { Entry } from '../journal/entry';
import type { LocalDate } from '../localDate';
import { calculateDoseMl } from '../plan/dosing';
import { isSameName, listRecipeProducts, type Recipe } from '../recipes/recipe';
import type { Quantity } from '../units';

export const STOCK_UNITS = [
  'millilitres',
  'litres',
  'fluidOunces',
  'gallons',
  'grams',
  'kilograms',
  'ounces',
  'pounds',
  'count',
] as const satisfies Quantity[];
export type StockUnit = (typeof STOCK_UNITS)[number];

export type StockDimension = 'volume' | 'weight' | 'count';

export const STOCK_DIMENSIONS: Record<StockUnit, StockDimension> = {
  millilitres: 'volume',
  litres: 'volume',
  fluidOunces: 'volume',
  gallons: 'volume',
  grams: 'weight',
  kilograms: 'weight',
  ounces: 'weight',
  pounds: 'weight',
  count: 'count',
};

/** Includes the brand, because several brands sell a product named "Grow A". */
export interface RecipeProduct {
  brand: string;
  name: string;
}

interface ProductLink extends RecipeProduct {
  /** Entries dated before this deduct nothing: the counted stock already reflects them. */
  linkedOn: LocalDate;
}

/** Amounts are stored in ml, g or pieces. `unit` decides only how they are shown and typed. */
export interface InventoryItem {
  id: string;
  name: string;
  unit: StockUnit;
  quantity: number;
  lowThreshold: number;
  /** The amount of the last restock, or the initial quantity. */
  packSize: number;
  /** The product whose doses are deducted from this item. Null unless `unit` is a volume. */
  productLink: ProductLink | null;
  /** True from the low-stock notification until the next restock. */
  isLowNotified: boolean;
}

export interface StockDeduction {
  item: InventoryItem;
  amountMl: number;
}

const STOCK_DECIMALS = 6;
/** Absorbs the rounding that repeated steps in a converted unit accumulate. */
const STOCK_TOLERANCE = 0.001;

/** Applied to every stored amount, so that a deduction and its reversal cancel exactly. */
export function roundStock(amount: number): number {
  return Number(amount.toFixed(STOCK_DECIMALS));
}

export function isVolumeUnit(unit: StockUnit): boolean {
  return STOCK_DIMENSIONS[unit] === 'volume';
}

export function isLowStock(
  item: Pick<InventoryItem, 'quantity' | 'lowThreshold'>
): boolean {
  return item.quantity <= item.lowThreshold + STOCK_TOLERANCE;
}

/** Adds `amount`, which may be negative, to `quantity`. The result stops at 0. */
export function addStock(quantity: number, amount: number): number {
  const sum = roundStock(quantity + amount);
  return sum < STOCK_TOLERANCE ? 0 : sum;
}

/** Low items first, then by name. */
export function sortInventory(items: InventoryItem[]): InventoryItem[] {
  return [...items].sort(
    (first, second) =>
      Number(isLowStock(second)) - Number(isLowStock(first)) ||
      first.name.localeCompare(second.name)
  );
}

/** A blank brand matches any brand. */
function isSameProduct(first: RecipeProduct, second: RecipeProduct): boolean {
  return (
    isSameName(first.name, second.name) &&
    (!first.brand || !second.brand || isSameName(first.brand, second.brand))
  );
}

export function isLinkedToProduct(
  { productLink }: Pick<InventoryItem, 'productLink'>,
  product: RecipeProduct
): boolean {
  return productLink !== null && isSameProduct(productLink, product);
}

/** Returns each pair of brand and product once, in the order of `recipes`. */
export function listBrandedProducts(
  recipes: Pick<Recipe, 'brand' | 'weeks'>[]
): (RecipeProduct & { id: string })[] {
  const products = recipes.flatMap(({ brand, weeks }) =>
    listRecipeProducts({ weeks }).map(name => ({
      id: JSON.stringify([brand, name]),
      brand,
      name,
    }))
  );
  return [...new Map(products.map(product => [product.id, product])).values()];
}

type DosedEntry = Pick<Entry, 'date' | 'volumeL' | 'doses'>;

function serializeDosing(entries: DosedEntry[]): string {
  return entries
    .map(({ volumeL, doses }) => JSON.stringify([volumeL, doses]))
    .sort()
    .join();
}

/** Whether two batches have equal volumes and doses. */
export function hasSameDosing(
  first: DosedEntry[],
  second: DosedEntry[]
): boolean {
  return serializeDosing(first) === serializeDosing(second);
}

/**
 * Returns what `entries`, dosed with products of `brand`, take from each item: never more
 * than it holds. Of several items linked to one product, the emptiest is used up first.
 */
export function calculateDeductions(
  items: InventoryItem[],
  brand: string,
  entries: DosedEntry[]
): StockDeduction[] {
  const deductions = [...items]
    .sort((first, second) => first.quantity - second.quantity)
    .map(item => ({ item, amountMl: 0 }));

  for (const { date, volumeL, doses } of entries) {
    for (const dose of doses ?? []) {
      let remainingMl = calculateDoseMl(dose, volumeL ?? 0);
      for (const deduction of deductions) {
        const { productLink, quantity } = deduction.item;
        if (!productLink || date < productLink.linkedOn) continue;
        if (!isSameProduct(productLink, { brand, name: dose.product }))
          continue;
        const takenMl = Math.min(remainingMl, quantity - deduction.amountMl);
        deduction.amountMl += takenMl;
        remainingMl -= takenMl;
      }
    }
  }

  return deductions
    .map(({ item, amountMl }) => ({ item, amountMl: roundStock(amountMl) }))
    .filter(({ amountMl }) => amountMl > 0);
}
