import type { ActiveStage, Stage } from '../stage';

export type TaskKind = 'check' | 'prune' | 'train';

export interface TaskRule {
  kind: TaskKind;
  /** The first and last stage in which the task can be due or overdue. */
  stages: readonly [ActiveStage, ActiveStage];
  /** `firstDay` and `lastDay` count from this stage's start, which is day 1. */
  anchorStage: Stage;
  firstDay: number;
  lastDay?: number;
  /** Absent for a one-off task. */
  intervalDays?: number;
  isPhotoperiodOnly?: boolean;
}

export const TASK_RULES = {
  top: {
    kind: 'prune',
    stages: ['vegetative', 'vegetative'],
    anchorStage: 'vegetative',
    firstDay: 10,
    isPhotoperiodOnly: true,
  },
  lowStressTraining: {
    kind: 'train',
    stages: ['vegetative', 'vegetative'],
    anchorStage: 'vegetative',
    firstDay: 14,
    intervalDays: 7,
  },
  // Day -2 of flowering is 3 days before it.
  clearLowerGrowth: {
    kind: 'prune',
    stages: ['vegetative', 'vegetative'],
    anchorStage: 'flowering',
    firstDay: -2,
    isPhotoperiodOnly: true,
  },
  defoliate: {
    kind: 'prune',
    stages: ['flowering', 'flowering'],
    anchorStage: 'flowering',
    firstDay: 21,
    isPhotoperiodOnly: true,
  },
  checkSprout: {
    kind: 'check',
    stages: ['germination', 'germination'],
    anchorStage: 'germination',
    firstDay: 1,
    intervalDays: 1,
  },
  checkLeaves: {
    kind: 'check',
    stages: ['seedling', 'flowering'],
    anchorStage: 'seedling',
    firstDay: 1,
    intervalDays: 7,
  },
  checkMaleFlowers: {
    kind: 'check',
    stages: ['flowering', 'flowering'],
    anchorStage: 'flowering',
    firstDay: 10,
  },
  // Day -13 of drying is 14 days before the harvest.
  checkTrichomes: {
    kind: 'check',
    stages: ['flowering', 'flowering'],
    anchorStage: 'drying',
    firstDay: -13,
    intervalDays: 2,
  },
  checkMould: {
    kind: 'check',
    stages: ['drying', 'drying'],
    anchorStage: 'drying',
    firstDay: 2,
    lastDay: 4,
    intervalDays: 1,
  },
  checkMouldAndStems: {
    kind: 'check',
    stages: ['drying', 'drying'],
    anchorStage: 'drying',
    firstDay: 5,
    intervalDays: 1,
  },
  openJarsDaily: {
    kind: 'check',
    stages: ['curing', 'curing'],
    anchorStage: 'curing',
    firstDay: 2,
    lastDay: 14,
    intervalDays: 1,
  },
  openJars: {
    kind: 'check',
    stages: ['curing', 'curing'],
    anchorStage: 'curing',
    firstDay: 17,
    intervalDays: 3,
  },
} as const satisfies Record<string, TaskRule>;

export type TaskKey = keyof typeof TASK_RULES;
export const TASK_KEYS = Object.keys(TASK_RULES) as [TaskKey, ...TaskKey[]];
