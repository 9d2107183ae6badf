import { useTranslation } from 'react-i18next';
import { IconChip, ListCard, ListRow } from '@/components/ui';
import { buildCustomStrain, toGrowStrain } from '@/domain/catalog/catalog';
import type { GrowStrain, Photoperiod } from '@/domain/grows/grow';
import { useCatalogLabels } from '@/hooks/catalog/useCatalogLabels';
import { strainCatalog } from '@/services/catalog/catalog.service';
import { SearchSheet } from './SearchSheet';

interface StrainPickerSheetProps {
  selectedId: string | null | undefined;
  /** `photoperiod` is known only for a catalog strain. */
  onSelect: (strain: GrowStrain | null, photoperiod?: Photoperiod) => void;
  onClose: () => void;
}

export function StrainPickerSheet({
  selectedId,
  onSelect,
  onClose,
}: StrainPickerSheetProps) {
  const { t } = useTranslation();
  const { formatStrainSummary } = useCatalogLabels();
  return (
    <SearchSheet
      title={t('catalog.strainPicker.title')}
      searchLabel={t('catalog.strainPicker.search')}
      noMatchMessage={t('catalog.strainPicker.noMatch')}
      search={strainCatalog.search}
      onClose={onClose}
      getRowProps={strain => ({
        title: strain.name,
        subtitle: formatStrainSummary(strain),
        isSelected: strain.id === selectedId,
        onPress: () => onSelect(toGrowStrain(strain), strain.type),
      })}
      renderHeader={name => (
        <ListCard>
          <ListRow
            title={
              name
                ? t('catalog.strainPicker.useName', { name })
                : t('catalog.strainPicker.unknown')
            }
            leading={
              <IconChip
                icon={name ? 'create-outline' : 'help-outline'}
                tone="primary"
              />
            }
            onPress={() => onSelect(name ? buildCustomStrain(name) : null)}
          />
        </ListCard>
      )}
    />
  );
}
