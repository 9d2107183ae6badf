import { listMonthWeeks } from '@/domain/plan/calendar';

it('leaves Monday empty in a month that starts on a Tuesday', () => {
  expect(listMonthWeeks('2027-06-01')[0]?.slice(0, 2)).toEqual([
    null,
    '2027-06-01',
  ]);
});

it('pads the last week to seven days', () => {
  expect(listMonthWeeks('2027-06-01').at(-1)).toEqual([
    '2027-06-28',
    '2027-06-29',
    '2027-06-30',
    null,
    null,
    null,
    null,
  ]);
});

it.each([
  ['2027-02-01', 4],
  ['2027-08-01', 6],
])('lays out the month of %s in %i weeks', (monthStart, weekCount) => {
  expect(listMonthWeeks(monthStart)).toHaveLength(weekCount);
});
