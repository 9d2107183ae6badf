import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { RestockSheet } from '@/components/inventory/RestockSheet';
import { Notice } from '@/components/ui';
import type { Advice } from '@/domain/advice/rules';
import type { InventoryItem } from '@/domain/inventory/inventory';
import type { DayPlan, GrowState } from '@/domain/plan/dayPlan';
import {
  useAdvice,
  useApplyAdvice,
  useDismissAdvice,
} from '@/hooks/advice/useAdvice';
import { useRestockItem } from '@/hooks/inventory/useInventory';
import { AdviceCard } from './AdviceCard';

interface AdviceSectionProps {
  state: GrowState;
  dayPlan: DayPlan;
}

/** Today's advice. Key it by `grow.id`, or a recycled list row shows the previous grow's while it loads. */
export function AdviceSection({ state, dayPlan }: AdviceSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const growId = state.grow.id;
  const { adviceList, isError, refetch } = useAdvice(state, dayPlan);
  const applyAdvice = useApplyAdvice(state.grow);
  const dismissAdvice = useDismissAdvice(growId);
  const [restockedItem, setRestockedItem] = useState<InventoryItem | null>(
    null
  );
  const restock = useRestockItem(() => setRestockedItem(null));

  function runAction(advice: Advice): void {
    if (advice.kind === 'humidity')
      navigation.navigate('EntryEditor', { growId, type: 'climate' });
    else if (advice.kind === 'ph')
      navigation.navigate('EntryEditor', { growId, type: advice.entryType });
    else if (advice.kind === 'stock') setRestockedItem(advice.item);
    else applyAdvice.mutate(advice);
  }

  if (isError)
    return (
      <Notice
        message={t('advice.loadFailed')}
        action={{
          label: t('common.retry'),
          onPress: refetch,
        }}
      />
    );

  return (
    <WriteGuard>
      {adviceList.map(advice => (
        <AdviceCard
          key={advice.kind}
          advice={advice}
          onAction={() => runAction(advice)}
          onDismiss={() => dismissAdvice.mutate(advice.kind)}
        />
      ))}
      {restockedItem && (
        <RestockSheet
          item={restockedItem}
          onSave={amount => restock.mutate({ item: restockedItem, amount })}
          onClose={() => setRestockedItem(null)}
        />
      )}
    </WriteGuard>
  );
}
