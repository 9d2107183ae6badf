import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { Notice } from '@/components/ui';
import type { GrowProgress } from '@/domain/plan/progress';
import { isGrowingStage } from '@/domain/stage';

interface StageNoteProps {
  growId: string;
  progress: GrowProgress;
}

/** Says why a day has no watering amounts. */
export function StageNote({
  growId,
  progress: { stage, daysUntilStart },
}: StageNoteProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isGrowingStage(stage))
    return (
      <Notice
        tone="primary"
        message={t(`today.notes.${daysUntilStart > 0 ? 'notStarted' : stage}`)}
      />
    );
  return (
    <WriteGuard>
      <Notice
        tone="primary"
        message={t('room.noPots')}
        action={{
          label: t('room.pot.add'),
          onPress: () => navigation.navigate('PotEditor', { growId }),
        }}
      />
    </WriteGuard>
  );
}
