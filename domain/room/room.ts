import type { LocalDate } from '../localDate';

/** The tent, or the plot of an outdoor grow. */
export interface Room {
  widthCm: number;
  depthCm: number;
  heightCm: number;
}

/** The centre of an item, measured from the room's top left corner. */
export interface Position {
  xCm: number;
  yCm: number;
}

export const POT_SHAPES = ['round', 'square'] as const;
export type PotShape = (typeof POT_SHAPES)[number];

interface Transplant {
  date: LocalDate;
  previousVolumeL: number;
}

export interface Pot extends Position {
  id: string;
  growId: string;
  /** A short code, such as `A`. */
  label: string;
  /** Empty when the plant has no name. */
  plantName: string;
  /** The volume since the last transplant. */
  volumeL: number;
  /** Oldest first. */
  transplants: Transplant[];
  shape: PotShape;
  sizeCm: number;
  /** A removed pot keeps its row, so that its entries keep their pot. */
  removedOn: LocalDate | null;
}

export const LAMP_TECHNOLOGIES = ['led', 'hps', 'cmh'] as const;
export type LampTechnology = (typeof LAMP_TECHNOLOGIES)[number];

export interface LampSpecification {
  catalogLampId: string | null;
  name: string;
  technology: LampTechnology;
  watts: number;
  ppf: number;
  footprintWCm: number;
  footprintDCm: number;
}

export interface Lamp extends LampSpecification, Position {
  id: string;
  growId: string;
  /** The distance above the canopy. */
  heightCm: number;
  dimmerPct: number;
}

export function getPotVolumeL(pot: Pot, date: LocalDate): number {
  const nextTransplant = pot.transplants.find(
    transplant => transplant.date > date
  );
  return nextTransplant?.previousVolumeL ?? pot.volumeL;
}

export function isPotPresent(pot: Pot, date: LocalDate): boolean {
  return pot.removedOn === null || pot.removedOn > date;
}

export function listCurrentPots<Item extends Pot>(pots: Item[]): Item[] {
  return pots.filter(pot => pot.removedOn === null);
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A to Z for indexes 0 to 25, then AA, AB and so on. */
export function buildPotLabel(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : buildPotLabel(prefixIndex);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

/** Returns the diameter of a cylinder of `volumeL` that is as tall as it is wide. */
export function estimatePotSizeCm(volumeL: number): number {
  return Math.round(Math.cbrt((4000 * volumeL) / Math.PI));
}

/** Returns the lamp's name, or "LED 200 W" when it has none. */
export function formatLampTitle({
  name,
  technology,
  watts,
}: LampSpecification): string {
  return name || `${technology.toUpperCase()} ${Math.round(watts)} W`;
}
