import type { IconChipProps } from '@/components/ui';
import type { StageChangeKind } from '@/domain/plan/progress';
import type { TaskKind } from '@/domain/plan/taskRules';

export const TASK_APPEARANCE: Record<
  TaskKind | StageChangeKind | 'water' | 'custom',
  IconChipProps
> = {
  water: { icon: 'water-outline', tone: 'blue' },
  check: { icon: 'eye-outline', tone: 'green' },
  prune: { icon: 'cut-outline', tone: 'violet' },
  train: { icon: 'git-branch-outline', tone: 'violet' },
  custom: { icon: 'bookmark-outline', tone: 'primary' },
  flip: { icon: 'contrast-outline', tone: 'amber' },
  firstFlowers: { icon: 'flower-outline', tone: 'amber' },
  harvest: { icon: 'basket-outline', tone: 'amber' },
  jar: { icon: 'archive-outline', tone: 'amber' },
};
