import type { GrowStrain, HeightClass, Photoperiod } from '../grows/grow';
import type { Recipe } from '../recipes/recipe';
import type { LampSpecification, LampTechnology } from '../room/room';

type Provenance = 'manufacturer' | 'secondary';

export interface FeedingProgram extends Omit<Recipe, 'source'> {
  provenance: Provenance;
  chartEdition: string | null;
}

export interface CatalogStrain {
  id: string;
  name: string;
  type: Photoperiod;
  floweringWeeks: number;
  heightClass: HeightClass;
}

export interface CatalogLamp {
  id: string;
  brand: string;
  model: string;
  technology: LampTechnology;
  watts: number;
  ppf: number;
  ppfBasis: 'stated' | 'efficacy';
  footprintWCm: number;
  footprintDCm: number;
  footprintBasis: 'stated' | 'derived';
  provenance: Provenance;
}

export function toRecipe({
  id,
  brand,
  program,
  medium,
  ecBasis,
  weeks,
}: FeedingProgram): Recipe {
  return { id, source: 'official', brand, program, medium, ecBasis, weeks };
}

export function formatLampName(lamp: CatalogLamp): string {
  return `${lamp.brand} ${lamp.model}`;
}

export function toLampSpecification(lamp: CatalogLamp): LampSpecification {
  const { id, technology, watts, ppf, footprintWCm, footprintDCm } = lamp;
  return {
    catalogLampId: id,
    name: formatLampName(lamp),
    technology,
    watts,
    ppf,
    footprintWCm,
    footprintDCm,
  };
}

export function toGrowStrain({
  id,
  name,
  floweringWeeks,
  heightClass,
}: CatalogStrain): GrowStrain {
  return { id, name, floweringWeeks, heightClass };
}

/** A strain that is not in the catalog. */
export function buildCustomStrain(name: string): GrowStrain {
  return { id: null, name, floweringWeeks: null, heightClass: null };
}
