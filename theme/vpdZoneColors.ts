import type { VpdZone } from '@/domain/calculators/vpdChart';
import type { Tone } from './colors';
import { STAGE_TONES } from './stageTones';

/** A zone's legend tone and its fills, which are stronger than the tone's tint. */
export const VPD_ZONE_COLORS: Record<
  VpdZone,
  { tone: Tone; light: string; dark: string }
> = {
  humid: { tone: 'neutral', light: '#e2e8f0', dark: '#2c3c52' },
  seedling: { tone: STAGE_TONES.seedling, light: '#bfdbfe', dark: '#234f82' },
  vegetative: {
    tone: STAGE_TONES.vegetative,
    light: '#8fe3b9',
    dark: '#176647',
  },
  flowering: { tone: STAGE_TONES.flowering, light: '#d6cbfb', dark: '#4c3d8f' },
  dry: { tone: 'amber', light: '#fde3b0', dark: '#6b5316' },
};
