interface IndexedItem<Item> {
  item: Item;
  /** The normalized words with no separator, such as `marshydrots1000`. */
  text: string;
  /** The offset in `text` at which each word starts, then the length of `text`. */
  wordBoundaries: number[];
}

export type SearchIndex<Item> = IndexedItem<Item>[];

/** Best first. */
const MATCH_KINDS = [
  'exact',
  'leadingWords',
  'innerWords',
  'prefix',
  'wordPrefix',
  'substring',
  'scattered',
] as const;
type MatchKind = (typeof MATCH_KINDS)[number];

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean);
}

export function buildSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string
): SearchIndex<Item> {
  return items.map(item => {
    let text = '';
    const wordBoundaries = [0];
    for (const word of splitWords(getText(item))) {
      text += word;
      wordBoundaries.push(text.length);
    }
    return { item, text, wordBoundaries };
  });
}

function getMatchKind(
  { text, wordBoundaries }: IndexedItem<unknown>,
  query: string
): MatchKind {
  if (text === query) return 'exact';
  const offsets = wordBoundaries.filter(offset =>
    text.startsWith(query, offset)
  );
  const wholeWordOffset = offsets.find(offset =>
    wordBoundaries.includes(offset + query.length)
  );
  if (wholeWordOffset !== undefined)
    return wholeWordOffset === 0 ? 'leadingWords' : 'innerWords';
  if (offsets.length > 0) return offsets[0] === 0 ? 'prefix' : 'wordPrefix';
  return text.includes(query) ? 'substring' : 'scattered';
}

/**
 * Returns the items that contain every word of `query`, ignoring case, accents,
 * punctuation and spacing, in the order of `MATCH_KINDS` and then of `index`.
 */
export function searchItems<Item>(
  index: SearchIndex<Item>,
  query: string
): Item[] {
  const words = splitWords(query);
  if (words.length === 0) return index.map(({ item }) => item);

  const compactQuery = words.join('');
  return index
    .filter(({ text }) => words.every(word => text.includes(word)))
    .map(match => ({
      item: match.item,
      rank: MATCH_KINDS.indexOf(getMatchKind(match, compactQuery)),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
