import type { VpdZone } from '@/domain/calculators/vpdChart';

/** The hues of the stage tones, stronger than their tints so that adjacent zones differ. */
export const VPD_ZONE_COLORS: Record<
  'light' | 'dark',
  Record<VpdZone, string>
> = {
  light: {
    dry: '#fde3b0',
    flowering: '#d6cbfb',
    vegetative: '#8fe3b9',
    seedling: '#bfdbfe',
    humid: '#e2e8f0',
  },
  dark: {
    dry: '#6b5316',
    flowering: '#4c3d8f',
    vegetative: '#176647',
    seedling: '#234f82',
    humid: '#2c3c52',
  },
};
