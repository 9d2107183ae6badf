import { basename } from 'node:path';
import { lampCatalog, strainCatalog } from '@/services/catalog/catalog.service';

const bundlesLoadedOnImport = listLoadedBundles();

function listLoadedBundles() {
  return Object.keys(require.cache)
    .filter(path => /assets.catalog/.test(path))
    .map(path => basename(path));
}

it('loads a bundle on first use, not on import', () => {
  lampCatalog.search('');

  expect(bundlesLoadedOnImport).toEqual([]);
  expect(listLoadedBundles()).toContain('lamps.json');
});

it('finds TS 1000 first for ts1000', () => {
  expect(lampCatalog.search('ts1000')[0]?.model).toBe('TS 1000');
});

it('finds the exact strain ahead of its crosses', () => {
  expect(strainCatalog.search('white widow')[0]?.name).toBe('White Widow');
});
