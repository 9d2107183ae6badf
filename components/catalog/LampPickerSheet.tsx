import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconChip, ListCard, ListRow } from '@/components/ui';
import { formatLampName, toLampSpecification } from '@/domain/catalog/catalog';
import type { LampSpecification } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';
import { lampCatalog } from '@/services/catalog/catalog.service';
import { CustomLampSheet } from './CustomLampSheet';
import { SearchSheet } from './SearchSheet';

interface LampPickerSheetProps {
  /** Marked in the list, and the starting point of a custom lamp. */
  lamp: LampSpecification;
  onSelect: (lamp: LampSpecification) => void;
  onClose: () => void;
}

export function LampPickerSheet({
  lamp,
  onSelect,
  onClose,
}: LampPickerSheetProps) {
  const { t } = useTranslation();
  const { formatLampRating } = useFormatter();
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom)
    return (
      <CustomLampSheet
        lamp={lamp}
        onSave={onSelect}
        onClose={() => setIsCustom(false)}
      />
    );

  return (
    <SearchSheet
      title={t('catalog.lampPicker.title')}
      searchLabel={t('catalog.lampPicker.search')}
      noMatchMessage={t('catalog.lampPicker.noMatch')}
      search={lampCatalog.search}
      onClose={onClose}
      getRowProps={catalogLamp => ({
        title: formatLampName(catalogLamp),
        subtitle: formatLampRating(catalogLamp),
        isSelected: catalogLamp.id === lamp.catalogLampId,
        onPress: () => onSelect(toLampSpecification(catalogLamp)),
      })}
      renderHeader={() => (
        <ListCard>
          <ListRow
            title={t('catalog.customLamp.title')}
            leading={<IconChip icon="create-outline" tone="primary" />}
            onPress={() => setIsCustom(true)}
          />
        </ListCard>
      )}
    />
  );
}
