import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  AppList,
  EmptyView,
  ListRow,
  type ListRowProps,
} from '@/components/ui';
import { SPACING } from '@/theme/metrics';

export interface CatalogListProps<Item> {
  items: Item[];
  getRowProps: (item: Item) => ListRowProps;
  header?: ReactElement | null;
  noMatchMessage: string;
  /** The buttons under `noMatchMessage`. */
  noMatchActions?: ReactElement;
  padding: ViewStyle;
}

function RowDivider() {
  return <Divider bold />;
}

/** The matches of a catalog search. It scrolls back to the best match when they change. */
export function CatalogList<Item extends { id: string }>({
  items,
  getRowProps,
  header,
  noMatchMessage,
  noMatchActions,
  padding,
}: CatalogListProps<Item>) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const firstId = items[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId, items.length]);

  return (
    <AppList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <ListRow {...getRowProps(item)} />}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyView
          icon="search-outline"
          title={t('common.noMatch')}
          message={noMatchMessage}
        >
          {noMatchActions}
        </EmptyView>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.xs } });
