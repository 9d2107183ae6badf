export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the lowest value, or null when `items` is empty. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): Item | null {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))] ?? null;
}

/** Returns `items` without `item` if it is present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

/** Splits `items` into the fewest chunks of at most `maxChunkSize`: 4 items at a maximum of 3 give 2 and 2. */
export function splitEvenly<Item>(
  items: readonly Item[],
  maxChunkSize: number
): Item[][] {
  if (items.length === 0) return [];
  const chunkCount = Math.ceil(items.length / maxChunkSize);
  return splitIntoChunks(items, Math.ceil(items.length / chunkCount));
}
