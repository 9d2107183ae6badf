import {
  addDays,
  countDaysBetween,
  getMonthStart,
  parseLocalDate,
  toLocalDate,
} from '@/domain/localDate';

it('keeps the local date in the evening west of UTC', () => {
  expect(toLocalDate(new Date('2027-06-13T05:30:00Z'))).toBe('2027-06-12');
});

it('parses a date as local midnight', () => {
  expect(parseLocalDate('2027-06-12').toISOString()).toBe(
    '2027-06-12T07:00:00.000Z'
  );
});

it.each([
  ['spring', '2027-03-13', '2027-03-15'],
  ['autumn', '2027-11-06', '2027-11-08'],
])(
  'counts whole days across the %s clock change',
  (_season, startDate, endDate) => {
    expect(countDaysBetween(startDate, endDate)).toBe(2);
  }
);

it('adds a day across the 25-hour day', () => {
  expect(addDays('2027-11-07', 1)).toBe('2027-11-08');
});

it('moves from 31 January to the start of February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});
