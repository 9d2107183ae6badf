import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogList } from '@/components/catalog/CatalogList';
import { CatalogToolbar } from '@/components/catalog/CatalogToolbar';
import {
  AppButton,
  FilterPill,
  IconChip,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { formatLampName } from '@/domain/catalog/catalog';
import {
  filterLamps,
  PPF_BANDS,
  sortLampsByCoverage,
  WATT_BANDS,
  type LampFilters,
} from '@/domain/catalog/catalogFilters';
import { useCatalogLabels } from '@/hooks/catalog/useCatalogLabels';
import { useIndoorGrows } from '@/hooks/catalog/useIndoorGrows';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import { lampCatalog } from '@/services/catalog/catalog.service';
import type { RootScreenProps } from '@/types/navigation';

const NO_FILTERS: Omit<LampFilters, 'room'> & { growId: string | null } = {
  watts: null,
  ppf: null,
  growId: null,
};

export function LampCatalogScreen({
  navigation,
}: RootScreenProps<'LampCatalog'>) {
  const { t } = useTranslation();
  const { formatDimensions, formatLampRating } = useFormatter();
  const { formatBand } = useCatalogLabels();
  const padding = useContentPadding();
  const { data: grows = [] } = useIndoorGrows();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);

  const selectedGrow = grows.find(({ id }) => id === filters.growId) ?? null;
  const room = selectedGrow?.room ?? null;
  const matches = filterLamps(lampCatalog.search(query), { ...filters, room });
  const lamps =
    room && query === '' ? sortLampsByCoverage(matches, room) : matches;

  function resetSearch(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.lamps.title')}
        subtitle={t('tools.lamps.count', { count: lamps.length })}
      />
      <CatalogToolbar
        searchLabel={t('catalog.lampPicker.search')}
        query={query}
        onQueryChange={setQuery}
      >
        <FilterPill
          title={t('catalog.customLamp.power')}
          options={WATT_BANDS}
          getLabel={band => formatBand(band, 'power')}
          value={filters.watts}
          onChange={watts => setFilters({ ...filters, watts })}
        />
        <FilterPill
          title={t('tools.lamps.ppf')}
          options={PPF_BANDS}
          getLabel={band => formatBand(band, 'ppf')}
          value={filters.ppf}
          onChange={ppf => setFilters({ ...filters, ppf })}
        />
        {grows.length > 0 && (
          <FilterPill
            title={t('tools.lamps.fitsMyRoom')}
            options={grows}
            getLabel={grow =>
              joinDetails(
                grow.name,
                formatDimensions(grow.room.widthCm, grow.room.depthCm)
              )
            }
            value={selectedGrow}
            onChange={grow =>
              setFilters({ ...filters, growId: grow?.id ?? null })
            }
          />
        )}
      </CatalogToolbar>
      <CatalogList
        items={lamps}
        getRowProps={lamp => ({
          title: formatLampName(lamp),
          subtitle: formatLampRating(lamp),
          leading: <IconChip icon="bulb-outline" tone="amber" />,
          onPress: () => navigation.navigate('CatalogLamp', { lamp }),
        })}
        noMatchMessage={t('tools.lamps.noMatch')}
        noMatchActions={
          <AppButton
            variant="tonal"
            label={t('tools.lamps.showAll')}
            onPress={resetSearch}
          />
        }
        padding={padding}
      />
    </Screen>
  );
}
