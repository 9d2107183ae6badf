import { splitEvenly } from '../collections';
import type { Range } from '../range';
import { GROWING_STAGES, type GrowingStage } from '../stage';
import { listRecipeProducts, type RecipeWeek } from './recipe';

export type RecipeTableRow = {
  /** One cell for each week of the table. Null is empty. */
  cells: (Range | null)[];
} & ({ quantity: 'doseRate'; product: string } | { quantity: 'ph' | 'ec' });

/** Consecutive weeks of one stage, with the rows that have a figure in them. */
export interface RecipeTable {
  stage: GrowingStage;
  weeks: RecipeWeek[];
  rows: RecipeTableRow[];
}

function toRange(
  min: number | null = null,
  max: number | null = null
): Range | null {
  const low = min ?? max;
  return low === null ? null : { min: low, max: max ?? low };
}

/** Adjacent cells that are shown as one. */
interface CellSpan {
  range: Range | null;
  startIndex: number;
  cellCount: number;
}

/** Joins adjacent equal pH or EC cells. A dose keeps a cell of its own under each week. */
export function listCellSpans({ quantity, cells }: RecipeTableRow): CellSpan[] {
  const spans: CellSpan[] = [];
  cells.forEach((range, startIndex) => {
    const lastSpan = spans.at(-1);
    const isRepeated =
      range &&
      lastSpan?.range?.min === range.min &&
      lastSpan.range.max === range.max;
    if (isRepeated && quantity !== 'doseRate') lastSpan.cellCount += 1;
    else spans.push({ range, startIndex, cellCount: 1 });
  });
  return spans;
}

function buildRows(weeks: RecipeWeek[]): RecipeTableRow[] {
  const rows: RecipeTableRow[] = [
    ...listRecipeProducts({ weeks }).map((product): RecipeTableRow => ({
      quantity: 'doseRate',
      product,
      cells: weeks.map(week => {
        const dose = week.doses.find(
          candidate => candidate.product === product
        );
        return toRange(dose?.mlPerL, dose?.mlPerLMax);
      }),
    })),
    {
      quantity: 'ph',
      cells: weeks.map(week => toRange(week.phMin, week.phMax)),
    },
    {
      quantity: 'ec',
      cells: weeks.map(week => toRange(week.ecMin, week.ecMax)),
    },
  ];
  return rows.filter(row => row.cells.some(Boolean));
}

/** Returns a table for each stage. A stage with more than `maxColumnCount` weeks is split evenly. */
export function buildRecipeTables(
  recipeWeeks: RecipeWeek[],
  maxColumnCount: number
): RecipeTable[] {
  return GROWING_STAGES.flatMap(stage => {
    const stageWeeks = recipeWeeks.filter(week => week.stage === stage);
    return splitEvenly(stageWeeks, maxColumnCount).map(weeks => ({
      stage,
      weeks,
      rows: buildRows(weeks),
    }));
  });
}
