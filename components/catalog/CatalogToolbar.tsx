import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SearchField } from '@/components/ui';
import { SPACING } from '@/theme/metrics';

interface CatalogToolbarProps extends PropsWithChildren {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
}

/** A search field above `children`, which are `FilterPill`s. */
export function CatalogToolbar({
  searchLabel,
  query,
  onQueryChange,
  children,
}: CatalogToolbarProps) {
  return (
    <Column gap="xs" style={styles.toolbar}>
      <SearchField label={searchLabel} value={query} onChange={onQueryChange} />
      <Row wrap style={styles.filters}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  filters: { columnGap: 6 },
});
