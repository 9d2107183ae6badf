import { buildRecipeTables, listCellSpans } from '@/domain/recipes/recipeTable';
import { buildRecipeWeek } from '../../support/builders';

it('lists only the rows that have a figure in the stage', () => {
  const weeks = [
    buildRecipeWeek(),
    buildRecipeWeek({
      stage: 'flowering',
      doses: [{ product: 'Bloom', mlPerL: 2, mlPerLMax: 4 }],
    }),
    buildRecipeWeek({ stage: 'flowering', week: 2, doses: [], phMax: 6.5 }),
  ];
  expect(buildRecipeTables(weeks, 9)[1]?.rows).toEqual([
    {
      quantity: 'doseRate',
      product: 'Bloom',
      cells: [{ min: 2, max: 4 }, null],
    },
    { quantity: 'ph', cells: [null, { min: 6.5, max: 6.5 }] },
  ]);
});

it('splits a stage evenly when its weeks exceed the column count', () => {
  const weeks = [1, 2, 3, 4, 5].map(week => buildRecipeWeek({ week }));
  expect(
    buildRecipeTables(weeks, 4).map(table =>
      table.weeks.map(({ week }) => week)
    )
  ).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});

it('joins only adjacent equal targets', () => {
  const target = { min: 6, max: 6.5 };
  const cells = [target, target, { min: 6, max: 7 }, null, target];
  expect(
    listCellSpans({ quantity: 'ph', cells }).map(span => span.cellCount)
  ).toEqual([2, 1, 1, 1]);
});
