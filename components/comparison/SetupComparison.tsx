import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import { ComparisonRow } from './ComparisonRow';

interface SetupComparisonProps {
  reports: GrowReport[];
}

export function SetupComparison({ reports }: SetupComparisonProps) {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatter();
  return (
    <>
      <SectionHeader title={t('harvest.comparison.groups.setup')} />
      <ListCard>
        <ComparisonRow
          label={t('growEditor.strain')}
          reports={reports}
          getText={({ state }) => state.grow.strain?.name ?? null}
        />
        <ComparisonRow
          label={t('harvest.comparison.space')}
          reports={reports}
          getText={({ state: { grow } }) =>
            [
              t(`common.settings.${grow.setting}`),
              formatDimensions(grow.room.widthCm, grow.room.depthCm),
            ].join('\n')
          }
        />
        <ComparisonRow
          label={t('growEditor.medium')}
          reports={reports}
          getText={({ state, potYields }) =>
            joinDetails(
              t(`common.mediums.${state.grow.medium}`),
              t('common.potCount', { count: potYields.length })
            )
          }
        />
        <ComparisonRow
          label={t('growEditor.recipe')}
          reports={reports}
          getText={({ state: { grow } }) =>
            grow.recipe
              ? joinDetails(grow.recipe.brand, grow.recipe.program)
              : t('common.waterOnly')
          }
        />
      </ListCard>
    </>
  );
}
