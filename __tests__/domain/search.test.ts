import { buildSearchIndex, searchItems } from '@/domain/search';

function searchNames(names: string[], query: string) {
  return searchItems(
    buildSearchIndex(names, name => name),
    query
  );
}

it.each([
  ['case', 'NORTHERN', 'Northern Lights'],
  ['accents in the name', 'givre', 'Citron Givré'],
  ['accents in the query', 'críticál', 'Critical'],
  ['punctuation', 'ak47', 'AK-47'],
  ['the kind of apostrophe', 'bubba’s', "Bubba's Gift"],
  ['a missing space', 'ts1000', 'Mars Hydro TS 1000'],
  ['an extra space', 'sf 1000', 'Spider Farmer SF1000'],
  ['word order', 'lights northern', 'Northern Lights'],
  ['subscripts', 'co₂', 'XT 1000W CO2 PRO'],
])('ignores %s', (_difference, query, name) => {
  expect(searchNames(['Other', name], query)).toEqual([name]);
});

it('returns every item for a blank query', () => {
  expect(searchNames(['B', 'A'], '  ')).toEqual(['B', 'A']);
});

it('requires every word of the query', () => {
  expect(searchNames(['Northern Lights'], 'northern haze')).toEqual([]);
});

it('ranks an exact match, whole words, word starts and substrings in that order', () => {
  const names = [
    'Bigkush',
    'Blue Kushberry',
    'Kushberry',
    'OG Kush',
    'Kush Mints',
    'Kush',
  ];

  expect(searchNames(names, 'kush')).toEqual([
    'Kush',
    'Kush Mints',
    'OG Kush',
    'Kushberry',
    'Blue Kushberry',
    'Bigkush',
  ]);
});

it('ranks a whole model name first whatever the spacing of the query', () => {
  expect(searchNames(['Brand SF1000D', 'Brand SF1000'], 'sf 1000')).toEqual([
    'Brand SF1000',
    'Brand SF1000D',
  ]);
});

it('ranks adjacent words above scattered ones', () => {
  expect(
    searchNames(['Dream of Blue', 'Trueblue Dream'], 'blue dream')
  ).toEqual(['Trueblue Dream', 'Dream of Blue']);
});
