import {
  formatLampName,
  type CatalogLamp,
  type CatalogStrain,
  type FeedingProgram,
} from '@/domain/catalog/catalog';
import { formatRecipeName } from '@/domain/recipes/recipe';
import {
  buildSearchIndex,
  searchItems,
  type SearchIndex,
} from '@/domain/search';

export interface Catalog<Item> {
  findById(id: string): Item | undefined;
  /** Returns the matches, best first, or every item for a blank `query`. */
  search(query: string): Item[];
}

function createCatalog<Item extends { id: string }>(
  loadItems: () => Item[],
  getSearchText: (item: Item) => string
): Catalog<Item> {
  let index: SearchIndex<Item> | undefined;
  return {
    findById: id => loadItems().find(item => item.id === id),
    search(query) {
      index ??= buildSearchIndex(loadItems(), getSearchText);
      return searchItems(index, query);
    },
  };
}

export const programCatalog = createCatalog<FeedingProgram>(
  () => require('@/assets/catalog/feeding-programs.json'),
  formatRecipeName
);

export const strainCatalog = createCatalog<CatalogStrain>(
  () => require('@/assets/catalog/strains.json'),
  strain => strain.name
);

export const lampCatalog = createCatalog<CatalogLamp>(
  () => require('@/assets/catalog/lamps.json'),
  formatLampName
);
