import { LANGUAGES, type Language } from '@/domain/settings';
import { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import { collectSourceStrings } from '../support/sourceStrings';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`)
  );
}

function readTexts(language: Language) {
  return new Map(
    flattenResource(i18n.getResourceBundle(language, 'translation'))
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = readTexts('en');
const englishKeys = [...englishTexts.keys()];

it('has no key that the app does not use', () => {
  const usedKeys = collectSourceStrings(
    Object.keys(en).map(name => `${name}.`)
  );

  expect(
    englishKeys.filter(key => !usedKeys.has(key.replace(PLURAL_SUFFIX, '')))
  ).toEqual([]);
});

it('has both forms of every plural', () => {
  const expectedKeys = englishKeys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key =>
      ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix))
    );

  expect(expectedKeys.filter(key => !englishTexts.has(key))).toEqual([]);
});

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  'the %s translation',
  language => {
    const texts = readTexts(language);

    it('has a text for every English key', () => {
      expect(englishKeys.filter(key => !texts.get(key))).toEqual([]);
    });

    it('has no key that English lacks', () => {
      expect([...texts.keys()].filter(key => !englishTexts.has(key))).toEqual(
        []
      );
    });

    it('has the placeholders of the English text', () => {
      const sharedKeys = englishKeys.filter(key => texts.has(key));
      const mapPlaceholders = (source: Map<string, string>) =>
        sharedKeys.map(key => `${key}: ${listPlaceholders(source.get(key)!)}`);

      expect(mapPlaceholders(texts)).toEqual(mapPlaceholders(englishTexts));
    });
  }
);
