import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSheet } from '@/components/catalog/SearchSheet';
import { ListCard, ListRow } from '@/components/ui';
import {
  listBrandedProducts,
  type RecipeProduct,
} from '@/domain/inventory/inventory';
import { buildSearchIndex, searchItems } from '@/domain/search';
import { useActiveGrows } from '@/hooks/grows/useGrowQueries';
import { useCustomRecipes } from '@/hooks/recipes/useRecipeQueries';
import { programCatalog } from '@/services/catalog/catalog.service';

interface ProductPickerSheetProps {
  selectedProduct: RecipeProduct | null;
  /** Null switches deduction off. */
  onSelect: (product: RecipeProduct | null) => void;
  onClose: () => void;
}

/** Lists the products of active grows first, then those of custom recipes and of every brand. */
export function ProductPickerSheet({
  selectedProduct,
  onSelect,
  onClose,
}: ProductPickerSheetProps) {
  const { t } = useTranslation();
  const { data: grows } = useActiveGrows();
  const { data: customRecipes } = useCustomRecipes();
  const searchProducts = useMemo(() => {
    const products = listBrandedProducts([
      ...(grows ?? []).flatMap(grow => grow.recipe ?? []),
      ...(customRecipes ?? []),
      ...programCatalog.search(''),
    ]);
    const index = buildSearchIndex(
      products,
      ({ name, brand }) => `${name} ${brand}`
    );
    return (query: string) => searchItems(index, query);
  }, [grows, customRecipes]);

  return (
    <SearchSheet
      title={t('inventory.productPicker.title')}
      searchLabel={t('inventory.productPicker.search')}
      noMatchMessage={t('inventory.productPicker.noMatch')}
      search={searchProducts}
      onClose={onClose}
      getRowProps={({ name, brand }) => ({
        title: name,
        subtitle: brand || t('recipes.sources.manual'),
        isSelected:
          selectedProduct?.name === name && selectedProduct.brand === brand,
        onPress: () => onSelect({ name, brand }),
      })}
      renderHeader={() => (
        <ListCard>
          <ListRow
            title={t('inventory.editor.noProduct')}
            isSelected={selectedProduct === null}
            onPress={() => onSelect(null)}
          />
        </ListCard>
      )}
    />
  );
}
