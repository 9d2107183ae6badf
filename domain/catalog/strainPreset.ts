import type { GrowFormInput } from '../grows/growForm';
import type { LocalDate } from '../localDate';
import { buildStagePlan, getDefaultDurations } from '../plan/stagePlan';
import { toGrowStrain, type CatalogStrain } from './catalog';

/** The grow editor's starting values for a grow of `strain` that starts on `startDate`. */
export function buildStrainPreset(
  strain: CatalogStrain,
  startDate: LocalDate
): Pick<GrowFormInput, 'strain' | 'photoperiod' | 'schedule'> {
  const durations = getDefaultDurations(strain.type, strain.floweringWeeks);
  return {
    strain: toGrowStrain(strain),
    photoperiod: strain.type,
    schedule: {
      stagePlan: buildStagePlan(startDate, durations),
      confirmedStages: [],
    },
  };
}
