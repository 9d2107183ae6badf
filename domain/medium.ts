export const MEDIUMS = ['soil', 'coco', 'hydro', 'mix'] as const;
export type Medium = (typeof MEDIUMS)[number];

/** Coco and hydro hold no nutrients of their own. */
export function isSoilless(medium: Medium): boolean {
  return medium === 'coco' || medium === 'hydro';
}
