import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { CatalogList } from '@/components/catalog/CatalogList';
import { CatalogToolbar } from '@/components/catalog/CatalogToolbar';
import {
  AppButton,
  FilterPill,
  IconChip,
  Screen,
  ScreenHeader,
  type IconChipProps,
} from '@/components/ui';
import { buildCustomStrain } from '@/domain/catalog/catalog';
import {
  filterStrains,
  FLOWERING_WEEK_BANDS,
  type StrainFilters,
} from '@/domain/catalog/catalogFilters';
import {
  HEIGHT_CLASSES,
  PHOTOPERIODS,
  type Photoperiod,
} from '@/domain/grows/grow';
import { useCatalogLabels } from '@/hooks/catalog/useCatalogLabels';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { strainCatalog } from '@/services/catalog/catalog.service';
import type { RootScreenProps } from '@/types/navigation';

const NO_FILTERS: StrainFilters = {
  type: null,
  floweringWeeks: null,
  heightClass: null,
};

const TYPE_ICONS: Record<Photoperiod, IconChipProps> = {
  photo: { icon: 'leaf-outline', tone: 'green' },
  auto: { icon: 'timer-outline', tone: 'violet' },
};

export function StrainCatalogScreen({
  navigation,
}: RootScreenProps<'StrainCatalog'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatStrainSummary, formatWeekBand } = useCatalogLabels();
  const padding = useContentPadding();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const typedName = query.trim();
  const strains = useMemo(
    () => filterStrains(strainCatalog.search(query), filters),
    [query, filters]
  );

  function resetSearch(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tools.strains.title')}
        subtitle={t('tools.strains.count', {
          count: strains.length,
          total: formatNumber(strains.length),
        })}
      />
      <CatalogToolbar
        searchLabel={t('catalog.strainPicker.search')}
        query={query}
        onQueryChange={setQuery}
      >
        <FilterPill
          title={t('tools.strains.type')}
          options={PHOTOPERIODS}
          getLabel={type => t(`common.photoperiods.${type}`)}
          value={filters.type}
          onChange={type => setFilters({ ...filters, type })}
        />
        <FilterPill
          title={t('common.stages.flowering')}
          options={FLOWERING_WEEK_BANDS}
          getLabel={formatWeekBand}
          value={filters.floweringWeeks}
          onChange={floweringWeeks =>
            setFilters({ ...filters, floweringWeeks })
          }
        />
        <FilterPill
          title={t('common.height')}
          options={HEIGHT_CLASSES}
          getLabel={heightClass => t(`catalog.heightClasses.${heightClass}`)}
          value={filters.heightClass}
          onChange={heightClass => setFilters({ ...filters, heightClass })}
        />
      </CatalogToolbar>
      <CatalogList
        items={strains}
        getRowProps={strain => ({
          title: strain.name,
          subtitle: formatStrainSummary(strain),
          leading: <IconChip {...TYPE_ICONS[strain.type]} />,
          onPress: () => navigation.navigate('CatalogStrain', { strain }),
        })}
        noMatchMessage={t('tools.strains.noMatch')}
        noMatchActions={
          <>
            {typedName !== '' && (
              <WriteGuard>
                <AppButton
                  icon="add"
                  label={t('tools.strains.startWithName')}
                  onPress={() =>
                    navigation.navigate('GrowEditor', {
                      preset: { strain: buildCustomStrain(typedName) },
                    })
                  }
                />
              </WriteGuard>
            )}
            <AppButton
              variant="tonal"
              label={t('tools.strains.showAll')}
              onPress={resetSearch}
            />
          </>
        }
        padding={padding}
      />
    </Screen>
  );
}
