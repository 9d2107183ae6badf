import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyView,
  IconChip,
  ListCard,
  ListRow,
  QueryView,
  ScrollBody,
  SearchField,
  Sheet,
} from '@/components/ui';
import type { GrowLocation } from '@/domain/grows/grow';
import { roundLocation } from '@/domain/weather/weather';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocationSearch } from '@/hooks/weather/useWeatherQueries';
import { joinDetails } from '@/locales/formatter';
import { MIN_LOCATION_QUERY_LENGTH } from '@/services/weather/weather.service';
import { SPACING } from '@/theme/metrics';

interface CityResultsProps {
  query: string;
  onSelect: (location: GrowLocation) => void;
}

function CityResults({ query, onSelect }: CityResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const search = useLocationSearch(query);
  if (!isOnline)
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title={t('weather.city.offlineTitle')}
        message={t('weather.city.offlineMessage')}
      />
    );
  if (query.length < MIN_LOCATION_QUERY_LENGTH)
    return (
      <EmptyView
        icon="location-outline"
        title={t('weather.city.promptTitle')}
        message={t('weather.city.promptMessage')}
      />
    );

  return (
    <QueryView query={search}>
      {locations =>
        locations.length === 0 ? (
          <EmptyView
            icon="search-outline"
            title={t('common.noMatch')}
            message={t('weather.city.noMatch')}
          />
        ) : (
          <ScrollBody>
            <ListCard>
              {locations.map(location => (
                <ListRow
                  key={location.id}
                  title={location.name}
                  subtitle={joinDetails(location.region, location.country)}
                  leading={<IconChip icon="location-outline" tone="blue" />}
                  onPress={() => onSelect(roundLocation(location))}
                />
              ))}
            </ListCard>
          </ScrollBody>
        )
      }
    </QueryView>
  );
}

interface CityPickerSheetProps {
  hasLocation: boolean;
  /** Null removes the city. */
  onSelect: (location: GrowLocation | null) => void;
  onClose: () => void;
}

function CitySearch({
  hasLocation,
  onSelect,
}: Omit<CityPickerSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <Column gap="sm" style={styles.header}>
        <SearchField
          label={t('weather.city.search')}
          value={query}
          onChange={setQuery}
        />
        {hasLocation && query === '' && (
          <ListCard>
            <ListRow
              title={t('weather.city.remove')}
              leading={<IconChip icon="close-outline" tone="primary" />}
              onPress={() => onSelect(null)}
            />
          </ListCard>
        )}
      </Column>
      <CityResults query={query.trim()} onSelect={onSelect} />
    </>
  );
}

export function CityPickerSheet({
  onClose,
  ...searchProps
}: CityPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet layout="list" title={t('weather.city.title')} onClose={onClose}>
      <CitySearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
