import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { GrowForm } from '@/components/growEditor/GrowForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import type { GrowFormInput } from '@/domain/grows/growForm';
import { useGrowState } from '@/hooks/grows/useGrowQueries';
import type { RootScreenProps } from '@/types/navigation';

interface StoredGrowFormProps {
  growId: string;
  preset: Partial<GrowFormInput> | undefined;
}

function StoredGrowForm({ growId, preset }: StoredGrowFormProps) {
  return (
    <QueryView query={useGrowState(growId)}>
      {({ grow }) => <GrowForm grow={grow} preset={preset} />}
    </QueryView>
  );
}

export function GrowEditorScreen({ route }: RootScreenProps<'GrowEditor'>) {
  const { growId, preset } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(growId ? 'grows.menu.edit' : 'grows.new')}
      />
      <SubscriptionBanner />
      {growId ? (
        <StoredGrowForm growId={growId} preset={preset} />
      ) : (
        <GrowForm grow={null} preset={preset} />
      )}
    </Screen>
  );
}
