interface IndexedItem<Item> {
  item: Item;
  /** The normalized words with no separator, such as `marshydrots1000`. */
  compactText: string;
  /** The normalized words, each after a space, such as ` mars hydro ts 1000`. */
  spacedText: string;
}

export type SearchIndex<Item> = IndexedItem<Item>[];

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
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
    const words = splitWords(getText(item));
    return {
      item,
      compactText: words.join(''),
      spacedText: ` ${words.join(' ')}`,
    };
  });
}

/**
 * Returns the items that contain every word of `query`, ignoring case, accents,
 * punctuation and spacing. Order: exact, prefix, word prefix, then other matches.
 */
export function searchItems<Item>(
  index: SearchIndex<Item>,
  query: string
): Item[] {
  const words = splitWords(query);
  if (words.length === 0) return index.map(({ item }) => item);

  let matches = index;
  for (const word of words) {
    matches = matches.filter(({ compactText }) => compactText.includes(word));
  }

  const compactQuery = words.join('');
  const spacedQuery = ` ${words.join(' ')}`;
  const exact: Item[] = [];
  const prefix: Item[] = [];
  const wordPrefix: Item[] = [];
  const other: Item[] = [];
  for (const { item, compactText, spacedText } of matches) {
    if (compactText === compactQuery) exact.push(item);
    else if (compactText.startsWith(compactQuery)) prefix.push(item);
    else if (spacedText.includes(spacedQuery)) wordPrefix.push(item);
    else other.push(item);
  }
  return exact.concat(prefix, wordPrefix, other);
}
