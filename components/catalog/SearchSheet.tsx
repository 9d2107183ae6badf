import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField, Sheet } from '@/components/ui';
import { SPACING } from '@/theme/metrics';
import { CatalogList, type CatalogListProps } from './CatalogList';

interface CatalogSearchProps<Item> extends Pick<
  CatalogListProps<Item>,
  'getRowProps' | 'noMatchMessage'
> {
  searchLabel: string;
  search: (query: string) => Item[];
  /** Options that are not in the catalog, shown above the matches. */
  renderHeader: (query: string) => ReactElement | null;
}

function CatalogSearch<Item extends { id: string }>({
  searchLabel,
  search,
  renderHeader,
  ...listProps
}: CatalogSearchProps<Item>) {
  const [query, setQuery] = useState('');
  const items = useMemo(() => search(query), [search, query]);

  return (
    <>
      <View style={styles.gutter}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <CatalogList
        {...listProps}
        items={items}
        header={renderHeader(query.trim())}
        padding={styles.gutter}
      />
    </>
  );
}

interface SearchSheetProps<Item> extends CatalogSearchProps<Item> {
  title: string;
  onClose: () => void;
}

/** Picks one item of a catalog, searching as the user types. */
export function SearchSheet<Item extends { id: string }>({
  title,
  onClose,
  ...searchProps
}: SearchSheetProps<Item>) {
  return (
    <Sheet layout="list" title={title} onClose={onClose}>
      <CatalogSearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
