import { toGrowStrain, toRecipe } from '@/domain/catalog/catalog';
import {
  buildGrowFormSchema,
  buildNewGrowInput,
  getGeneticsDurations,
  type GrowFormInput,
} from '@/domain/grows/growForm';
import { addDays } from '@/domain/localDate';
import { buildStagePlan } from '@/domain/plan/stagePlan';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getToday, type AccountScope } from '@/services/accountScope';
import {
  programCatalog,
  strainCatalog,
} from '@/services/catalog/catalog.service';
import { createGrow } from '@/services/grows/grow.service';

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
