import { i18n } from '@/locales/i18n';

// Hermes has no Intl.PluralRules. Each test file has its own global object.
Reflect.deleteProperty(Intl, 'PluralRules');

it.each([
  ['en', ['0 days', '1 day', '2 days']],
  ['es', ['0 días', '1 día', '2 días']],
  ['de', ['0 Tage', '1 Tag', '2 Tage']],
  ['nl', ['0 dagen', '1 dag', '2 dagen']],
])('selects %s plurals without Intl.PluralRules', (language, expectedTexts) => {
  const t = i18n.getFixedT(language);

  expect([0, 1, 2].map(count => t('common.dayCount', { count }))).toEqual(
    expectedTexts
  );
});

it('selects a zero form without Intl.PluralRules', () => {
  expect(i18n.getFixedT('de')('billing.daysLeft', { count: 0 })).toBe(
    'Letzter Tag'
  );
});
