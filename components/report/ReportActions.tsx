import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { GrowPickerSheet } from '@/components/comparison/GrowPickerSheet';
import { AppButton, FooterBar, Row } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useRepeatGrow } from '@/hooks/harvest/useRepeatGrow';

interface ReportActionsProps {
  state: GrowState;
  /** False while another button on the screen is the next step. */
  isPrimary: boolean;
}

export function ReportActions({ state, isPrimary }: ReportActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repeatGrow = useRepeatGrow(state);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const growId = state.grow.id;
  return (
    <FooterBar>
      <Row wrap gap="sm">
        <AppButton
          fill
          variant="tonal"
          icon="git-compare-outline"
          label={t('harvest.comparison.open')}
          onPress={() => setIsPickerOpen(true)}
        />
        <WriteGuard>
          <AppButton
            fill
            variant={isPrimary ? 'primary' : 'tonal'}
            icon="repeat-outline"
            label={t('harvest.repeat.action')}
            onPress={repeatGrow}
          />
        </WriteGuard>
      </Row>
      {isPickerOpen && (
        <GrowPickerSheet
          excludedGrowIds={[growId]}
          onSelect={otherGrowId =>
            navigation.navigate('GrowComparison', {
              growIds: [growId, otherGrowId],
            })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FooterBar>
  );
}
