import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  EmptyView,
  ListRow,
  SearchField,
  Sheet,
  type ListRowProps,
} from '@/components/ui';
import { SPACING } from '@/theme/metrics';

interface SearchSheetProps<Item> {
  title: string;
  searchLabel: string;
  noMatchMessage: string;
  search: (query: string) => Item[];
  getRowProps: (item: Item) => ListRowProps;
  /** Options that are not in the catalog, shown above the matches. */
  renderHeader: (query: string) => ReactElement | null;
  onClose: () => void;
}

function RowDivider() {
  return <Divider bold />;
}

/** Picks one item of a catalog, searching as the user types. */
export function SearchSheet<Item extends { id: string }>({
  title,
  searchLabel,
  noMatchMessage,
  search,
  getRowProps,
  renderHeader,
  onClose,
}: SearchSheetProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const items = useMemo(() => search(query), [search, query]);

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <View style={styles.gutter}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <ListRow {...getRowProps(item)} />}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={renderHeader(query.trim())}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyView
            icon="search-outline"
            title={t('common.noMatch')}
            message={noMatchMessage}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutter}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
  gutter: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
