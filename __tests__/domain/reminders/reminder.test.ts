import {
  getReminderInstant,
  toReminderTime,
} from '@/domain/reminders/reminder';

it('pads the hours and minutes', () => {
  expect(toReminderTime(7, 5)).toBe('07:05');
});

it('moves a time that daylight saving skips to the next hour', () => {
  expect(getReminderInstant('2027-03-14', '02:30').toISOString()).toBe(
    '2027-03-14T10:30:00.000Z'
  );
});
