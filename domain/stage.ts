export const STAGES = [
  'germination',
  'seedling',
  'vegetative',
  'flowering',
  'drying',
  'curing',
  'finished',
] as const;
export type Stage = (typeof STAGES)[number];

/** A stage with a duration. */
export type ActiveStage = Exclude<Stage, 'finished'>;
export const ACTIVE_STAGES = STAGES.filter(stage => stage !== 'finished');

/** The stages in which a plant gets water, feed and light. */
export const GROWING_STAGES = ['seedling', 'vegetative', 'flowering'] as const;
export type GrowingStage = (typeof GROWING_STAGES)[number];

/** The stages whose start the grower confirms: 12/12, harvest and jarring. */
export const MANUAL_STAGES = ['flowering', 'drying', 'curing'] as const;
export type ManualStage = (typeof MANUAL_STAGES)[number];

export const NEXT_STAGE = {
  germination: 'seedling',
  seedling: 'vegetative',
  vegetative: 'flowering',
  flowering: 'drying',
  drying: 'curing',
  curing: 'finished',
} as const satisfies Record<ActiveStage, Stage>;

export function isGrowingStage(stage: Stage): stage is GrowingStage {
  return GROWING_STAGES.some(growingStage => growingStage === stage);
}

export function isManualStage(stage: Stage): stage is ManualStage {
  return MANUAL_STAGES.some(manualStage => manualStage === stage);
}

export function listStagesBefore(stage: Stage): Stage[] {
  return STAGES.slice(0, STAGES.indexOf(stage));
}

export function listStagesAfter(stage: Stage): Stage[] {
  return STAGES.slice(STAGES.indexOf(stage) + 1);
}
