import { findMinBy, sumBy } from '../collections';
import {
  isLinkedToProduct,
  listBrandedProducts,
  roundStock,
  type InventoryItem,
  type RecipeProduct,
} from '../inventory/inventory';
import { compareDates, countDaysBetween, type LocalDate } from '../localDate';
import type { GrowState } from '../plan/dayPlan';
import { buildFeedPlan, calculateDoseMl } from '../plan/dosing';
import { getStageAtDate, resolveStagePlan } from '../plan/progress';
import { calculateWaterVolumeL, listWateringDates } from '../plan/watering';
import { getPotVolumeL, listCurrentPots } from '../room/room';
import { isGrowingStage } from '../stage';
import type { AdviceContext } from './context';
import type { BaseAdvice } from './dismissal';

export interface StockAdvice extends BaseAdvice<'stock'> {
  /** The first of the items that are linked to the product. */
  item: InventoryItem;
  /** The date of the first feed that the stock does not cover. */
  runOutDate: LocalDate;
  stockMl: number;
  missingMl: number;
  /** The number of grows whose doses are included. */
  growCount: number;
}

interface PlannedDose {
  growId: string;
  date: LocalDate;
  product: RecipeProduct;
  amountMl: number;
}

/** Lists the doses from `today` to the harvest, if each watering is done on time. */
function listPlannedDoses(
  { grow, pots }: GrowState,
  today: LocalDate
): PlannedDose[] {
  if (!grow.recipe) return [];
  const { brand } = grow.recipe;
  const plan = resolveStagePlan(grow, today);

  const potVolumesByDate = new Map<LocalDate, number>();
  for (const pot of listCurrentPots(pots)) {
    for (const date of listWateringDates(grow, plan, pot, today, plan.drying)) {
      const volumeL = potVolumesByDate.get(date) ?? 0;
      potVolumesByDate.set(date, volumeL + getPotVolumeL(pot, date));
    }
  }

  return [...potVolumesByDate].flatMap(([date, potVolumeL]) => {
    const stage = getStageAtDate(plan, date);
    if (!isGrowingStage(stage)) return [];
    const waterL = calculateWaterVolumeL(potVolumeL, stage, grow.medium);
    return buildFeedPlan(grow, stage, date).doses.map(dose => ({
      growId: grow.id,
      date,
      product: { brand, name: dose.product },
      amountMl: calculateDoseMl(dose, waterL),
    }));
  });
}

function usesAnyItem(
  { grow: { recipe } }: GrowState,
  items: InventoryItem[]
): boolean {
  return listBrandedProducts(recipe ? [recipe] : []).some(product =>
    items.some(item => isLinkedToProduct(item, product))
  );
}

/** `doses` must be in date order. */
function findRunOutDate(
  doses: PlannedDose[],
  stockMl: number
): LocalDate | null {
  let remainingMl = stockMl;
  for (const { date, amountMl } of doses) {
    remainingMl -= amountMl;
    if (roundStock(remainingMl) < 0) return date;
  }
  return null;
}

/** Names the product that runs out first, counting every active grow that uses it. */
export function findStockAdvice({
  state,
  dayPlan: { date: today },
  inventoryItems,
  otherStates,
}: AdviceContext): StockAdvice | null {
  const { id: growId, recipe } = state.grow;
  const itemGroups = listBrandedProducts(recipe ? [recipe] : []).map(product =>
    inventoryItems.filter(item => isLinkedToProduct(item, product))
  );
  if (itemGroups.every(items => items.length === 0)) return null;

  const linkedItems = itemGroups.flat();
  const plannedDoses = [
    state,
    ...otherStates.filter(other => usesAnyItem(other, linkedItems)),
  ]
    .flatMap(growState => listPlannedDoses(growState, today))
    .sort((first, second) => compareDates(first.date, second.date));

  const shortages = itemGroups.flatMap((items): StockAdvice | [] => {
    const [item] = items;
    const doses = plannedDoses.filter(({ product }) =>
      items.some(linkedItem => isLinkedToProduct(linkedItem, product))
    );
    const stockMl = sumBy(items, ({ quantity }) => quantity);
    const runOutDate = findRunOutDate(doses, stockMl);
    if (!item || !runOutDate) return [];
    if (!doses.some(dose => dose.growId === growId && dose.date >= runOutDate))
      return [];
    return {
      kind: 'stock',
      observedOn: today,
      item,
      runOutDate,
      stockMl,
      missingMl: Math.ceil(
        roundStock(sumBy(doses, dose => dose.amountMl) - stockMl)
      ),
      growCount: new Set(doses.map(dose => dose.growId)).size,
    };
  });
  return findMinBy(shortages, ({ runOutDate }) =>
    countDaysBetween(today, runOutDate)
  );
}
