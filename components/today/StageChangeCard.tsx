import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppButton,
  AppText,
  Card,
  CheckCircle,
  Column,
  IconChip,
  Row,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Grow } from '@/domain/grows/grow';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { StageChange } from '@/domain/plan/progress';
import { STAGE_POSTPONEMENT_DAYS } from '@/domain/plan/stagePlan';
import { useMoveStage } from '@/hooks/grows/useGrowMutations';
import { useStartStage } from '@/hooks/plan/useStartStage';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { ThemeColors } from '@/theme/colors';
import { StageDateSheet } from './StageDateSheet';
import { TASK_APPEARANCE } from './taskAppearance';

interface StageChangeCardProps {
  grow: Grow;
  stageChange: StageChange;
  date: LocalDate;
}

export function StageChangeCard({
  grow,
  stageChange,
  date,
}: StageChangeCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const styles = useStyles(buildStyles);
  const today = useToday();
  const moveStage = useMoveStage(grow);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { stage, kind, dueDate } = stageChange;
  const startStage = useStartStage(grow, stage);
  const title = t(`tasks.stageChanges.${kind}.title`);
  const isToday = date === today;
  const isOverdue = dueDate < date;

  function startStageOn(startDate: LocalDate): void {
    setIsDateSheetOpen(false);
    startStage(startDate);
  }

  function confirmChange(): void {
    if (isOverdue) setIsDateSheetOpen(true);
    else startStageOn(today);
  }

  return (
    <WriteGuard>
      <Card style={styles.card}>
        <Row gap="md">
          {isToday && (
            <CheckCircle
              label={title}
              isChecked={false}
              onPress={confirmChange}
            />
          )}
          <Column fill>
            <AppText variant="section">{title}</AppText>
            <AppText variant="caption" color="amber">
              {isOverdue
                ? t('today.dueSince', {
                    date: formatRelativeDate(dueDate, today),
                  })
                : t('today.stageChange.starts', {
                    stage: t(`common.stages.${stage}`),
                  })}
            </AppText>
          </Column>
          <IconChip {...TASK_APPEARANCE[kind]} />
        </Row>
        <AppText variant="caption" color="muted">
          {t(`tasks.stageChanges.${kind}.howTo`)}
        </AppText>
        {isToday && (
          <Row gap="sm">
            <AppButton
              fill
              variant="tonal"
              label={t('today.stageChange.notYet')}
              onPress={() =>
                moveStage.mutate({
                  stage,
                  date: addDays(today, STAGE_POSTPONEMENT_DAYS),
                })
              }
            />
            <AppButton
              fill
              variant="accent"
              label={t(`tasks.stageChanges.${kind}.confirm`)}
              onPress={confirmChange}
            />
          </Row>
        )}
      </Card>
      {isDateSheetOpen && (
        <StageDateSheet
          grow={grow}
          stageChange={stageChange}
          onSelect={startStageOn}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </WriteGuard>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({ card: { borderColor: colors.accent } });
