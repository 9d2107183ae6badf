import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { Stage } from '@/domain/stage';
import { useStartStage } from '@/hooks/plan/useStartStage';
import { useToday } from '@/hooks/useToday';

interface StartStageButtonProps {
  grow: Grow;
  stage: Exclude<Stage, 'germination'>;
}

export function StartStageButton({ grow, stage }: StartStageButtonProps) {
  const { t } = useTranslation();
  const today = useToday();
  const startStage = useStartStage(grow, stage);
  return (
    <AppButton
      variant="tonal"
      icon="play-skip-forward-outline"
      label={t(`plan.startToday.${stage}`)}
      onPress={() => startStage(today)}
    />
  );
}
