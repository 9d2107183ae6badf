import { DEFAULT_SETTINGS, LANGUAGES } from '@/domain/settings';
import { en } from '@/locales/en';
import { createFormatter, type DateStyle } from '@/locales/formatter';
import { i18n } from '@/locales/i18n';

const WEDNESDAY = '2027-03-03';

it.each([
  ['en', 'Wednesday 3 March'],
  ['es', 'miércoles, 3 de marzo'],
  ['de', 'Mittwoch, 3. März'],
  ['nl', 'woensdag 3 maart'],
] as const)('formats a long date in %s as "%s"', (language, expectedText) => {
  const { formatDate } = createFormatter(language, DEFAULT_SETTINGS);

  expect(formatDate(WEDNESDAY, 'long')).toBe(expectedText);
});

it.each(LANGUAGES)('has only valid date patterns in %s', language => {
  const { formatDate } = createFormatter(language, DEFAULT_SETTINGS);

  for (const style of Object.keys(en.common.datePatterns) as DateStyle[])
    expect(() => formatDate(WEDNESDAY, style)).not.toThrow();
});

it.each([
  ['2027-03-04', 'Pendiente desde ayer'],
  ['2027-03-06', 'Pendiente desde el miércoles'],
  ['2027-03-20', 'Pendiente desde el 3 mar'],
])(
  'fits a relative date into a Spanish sentence on %s',
  (today, expectedText) => {
    const { formatRelativeDate } = createFormatter('es', DEFAULT_SETTINGS);
    const date = formatRelativeDate(WEDNESDAY, today);

    expect(i18n.getFixedT('es')('today.dueSince', { date })).toBe(expectedText);
  }
);
