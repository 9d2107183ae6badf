import type { Stage } from '@/domain/stage';
import type { Tone } from './colors';

export const STAGE_TONES: Record<Stage, Tone> = {
  germination: 'blue',
  seedling: 'blue',
  vegetative: 'green',
  flowering: 'violet',
  drying: 'amber',
  curing: 'amber',
  finished: 'neutral',
};
