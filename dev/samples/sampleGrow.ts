import { toGrowStrain, toRecipe } from '@/domain/catalog';
import {
  buildGrowFormSchema,
  buildNewGrowInput,
  getGeneticsDurations,
  type GrowFormInput,
} from '@/domain/growForm';
import { addDays } from '@/domain/localDate';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildStagePlan } from '@/domain/stagePlan';
import { getToday, type AccountScope } from '@/services/accountScope';
import { programCatalog, strainCatalog } from '@/services/catalog.service';
import { createGrow } from '@/services/grow.service';

export interface SampleGrow extends Partial<GrowFormInput> {
  name: string;
  /** The grow's day number today. */
  dayNumber: number;
  strainId?: string;
  programId?: string;
}

/** Creates a grow through the editor's schema and service, and returns its id. */
export function createSampleGrow(
  scope: AccountScope,
  { dayNumber, strainId, programId, ...fields }: SampleGrow
): string {
  const today = getToday(scope);
  const strain = strainId ? strainCatalog.findById(strainId) : undefined;
  const program = programId ? programCatalog.findById(programId) : undefined;
  const input: GrowFormInput = {
    ...buildNewGrowInput(today),
    ...(strain && { strain: toGrowStrain(strain), photoperiod: strain.type }),
    ...(program && { recipe: toRecipe(program) }),
    ...fields,
  };
  const stagePlan = buildStagePlan(
    addDays(today, 1 - dayNumber),
    getGeneticsDurations(input)
  );
  const schedule = fields.schedule ?? { stagePlan, confirmedStages: [] };
  return createGrow(
    scope,
    buildGrowFormSchema(DEFAULT_SETTINGS).parse({ ...input, schedule })
  );
}
