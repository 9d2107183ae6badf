import { resolveLanguage } from '@/domain/settings';

const toLocales = (...codes: (string | null)[]) =>
  codes.map(languageCode => ({ languageCode }));

describe('resolveLanguage', () => {
  it("returns the phone's first supported language", () => {
    expect(resolveLanguage('system', toLocales('ca', 'es', 'en'))).toBe('es');
  });

  it('returns English when the phone lists no supported language', () => {
    expect(resolveLanguage('system', toLocales('fr', null))).toBe('en');
  });

  it("prefers a chosen language to the phone's", () => {
    expect(resolveLanguage('nl', toLocales('de'))).toBe('nl');
  });
});
