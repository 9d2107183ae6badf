import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  IconChip,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  Sheet,
} from '@/components/ui';
import type { GrowSummary } from '@/database/grows/grow.repository';
import { getStageAtDate, resolveStagePlan } from '@/domain/plan/progress';
import { useOtherGrows } from '@/hooks/harvest/useHarvestQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { STAGE_TONES } from '@/theme/stageTones';

interface GrowPickerSheetProps {
  excludedGrowIds: string[];
  onSelect: (growId: string) => void;
  onClose: () => void;
}

export function GrowPickerSheet({
  excludedGrowIds,
  onSelect,
  onClose,
}: GrowPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const query = useOtherGrows(excludedGrowIds);

  function openGrowEditor(): void {
    onClose();
    navigation.navigate('GrowEditor', {});
  }

  function renderGrow(grow: GrowSummary) {
    const stage = getStageAtDate(resolveStagePlan(grow, today), today);
    return (
      <ListRow
        key={grow.id}
        title={grow.name}
        subtitle={joinDetails(
          t(`common.stages.${stage}`),
          t('harvest.comparison.startDate', {
            date: formatDate(grow.stagePlan.germination, 'full'),
          })
        )}
        leading={
          <IconChip
            icon={stage === 'finished' ? 'flag-outline' : 'leaf-outline'}
            tone={STAGE_TONES[stage]}
          />
        }
        onPress={() => {
          onClose();
          onSelect(grow.id);
        }}
      />
    );
  }

  return (
    <Sheet title={t('harvest.comparison.pick')} onClose={onClose}>
      <QueryView query={query}>
        {grows =>
          grows.length > 0 ? (
            <ListCard>{grows.map(renderGrow)}</ListCard>
          ) : (
            <Notice
              tone="primary"
              message={t('harvest.comparison.noOtherGrow')}
              action={{ label: t('grows.new'), onPress: openGrowEditor }}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
