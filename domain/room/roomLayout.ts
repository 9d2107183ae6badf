import { clampToRange } from '../range';
import type { Lamp, LampSpecification, Position, Pot, Room } from './room';

export type Size = Pick<Room, 'widthCm' | 'depthCm'>;

/** An axis-aligned rectangle around its position. */
export interface Bounds extends Position, Size {}

/** The catalog has no housing sizes, so a lamp is drawn in proportion to its footprint. */
const HOUSING_SHARE = { width: 0.28, depth: 0.2 };
/** Footprints that share less than this only touch. */
const MIN_OVERLAP_CM = 2;

export function getPotSize({ sizeCm }: Pick<Pot, 'sizeCm'>): Size {
  return { widthCm: sizeCm, depthCm: sizeCm };
}

export function getFootprintSize(lamp: LampSpecification): Size {
  return { widthCm: lamp.footprintWCm, depthCm: lamp.footprintDCm };
}

export function getHousingSize(lamp: LampSpecification, room: Size): Size {
  const sideCm = Math.sqrt(
    Math.min(lamp.footprintWCm, room.widthCm) *
      Math.min(lamp.footprintDCm, room.depthCm)
  );
  return {
    widthCm: sideCm * HOUSING_SHARE.width,
    depthCm: sideCm * HOUSING_SHARE.depth,
  };
}

export function toBounds(
  { xCm, yCm }: Position,
  { widthCm, depthCm }: Size
): Bounds {
  return { xCm, yCm, widthCm, depthCm };
}

export function getRoomCenter(room: Size): Position {
  return { xCm: room.widthCm / 2, yCm: room.depthCm / 2 };
}

/** Returns the nearest position inside `room`. An item wider than the room is centred. */
export function clampToRoom(
  position: Position,
  size: Size,
  room: Size
): Position {
  const clampAxis = (valueCm: number, itemCm: number, roomCm: number) => {
    const insetCm = Math.min(itemCm, roomCm) / 2;
    return clampToRange(valueCm, { min: insetCm, max: roomCm - insetCm });
  };
  return {
    xCm: clampAxis(position.xCm, size.widthCm, room.widthCm),
    yCm: clampAxis(position.yCm, size.depthCm, room.depthCm),
  };
}

/** Returns the gap to the nearest obstacle: negative on overlap, Infinity with no obstacle. */
export function calculateClearanceCm(
  item: Bounds,
  obstacles: Bounds[]
): number {
  return obstacles.reduce(
    (clearanceCm, obstacle) =>
      Math.min(
        clearanceCm,
        Math.max(
          Math.abs(item.xCm - obstacle.xCm) -
            (item.widthCm + obstacle.widthCm) / 2,
          Math.abs(item.yCm - obstacle.yCm) -
            (item.depthCm + obstacle.depthCm) / 2
        )
      ),
    Infinity
  );
}

export function listFootprintBounds(lamps: Lamp[]): Bounds[] {
  return lamps.map(lamp => toBounds(lamp, getFootprintSize(lamp)));
}

/**
 * Returns `items` positioned inside `room`. They stay where they are if all fit, and
 * are otherwise scaled toward the origin, since clamping alone would make them overlap.
 */
export function fitItemsToRoom<Item extends Bounds>(
  items: Item[],
  previousRoom: Size,
  room: Size
): Item[] {
  const getScale = (axis: keyof Position, side: keyof Size) =>
    items.some(item => item[axis] + item[side] / 2 > room[side])
      ? Math.min(room[side] / previousRoom[side], 1)
      : 1;
  const xScale = getScale('xCm', 'widthCm');
  const yScale = getScale('yCm', 'depthCm');
  return items.map(item => ({
    ...item,
    ...clampToRoom(
      { xCm: item.xCm * xScale, yCm: item.yCm * yScale },
      item,
      room
    ),
  }));
}

/** A pot, or the housing of a lamp. */
export interface LayoutItem extends Bounds {
  kind: 'pot' | 'lamp';
  id: string;
}

export function toPotItem(pot: Pot): LayoutItem {
  return { kind: 'pot', id: pot.id, ...toBounds(pot, getPotSize(pot)) };
}

function toLampItem(lamp: Lamp, room: Size): LayoutItem {
  return {
    kind: 'lamp',
    id: lamp.id,
    ...toBounds(lamp, getHousingSize(lamp, room)),
  };
}

/** Largest first: in this drawing order no item hides a smaller one. */
export function listLayoutItems(
  room: Size,
  pots: Pot[],
  lamps: Lamp[]
): LayoutItem[] {
  return [
    ...pots.map(toPotItem),
    ...lamps.map(lamp => toLampItem(lamp, room)),
  ].sort(
    (first, second) =>
      second.widthCm * second.depthCm - first.widthCm * first.depthCm
  );
}

/** True when an item after `item` in `items` is drawn over its central half. */
export function isItemCovered(item: LayoutItem, items: LayoutItem[]): boolean {
  const center = toBounds(item, {
    widthCm: item.widthCm / 2,
    depthCm: item.depthCm / 2,
  });
  return calculateClearanceCm(center, items.slice(items.indexOf(item) + 1)) < 0;
}

/** The size of the result is negative on an axis where `rectangles` do not intersect. */
function intersectBounds(rectangles: Bounds[]): Bounds {
  const left = Math.max(
    ...rectangles.map(({ xCm, widthCm }) => xCm - widthCm / 2)
  );
  const right = Math.min(
    ...rectangles.map(({ xCm, widthCm }) => xCm + widthCm / 2)
  );
  const top = Math.max(
    ...rectangles.map(({ yCm, depthCm }) => yCm - depthCm / 2)
  );
  const bottom = Math.min(
    ...rectangles.map(({ yCm, depthCm }) => yCm + depthCm / 2)
  );
  return {
    xCm: (left + right) / 2,
    yCm: (top + bottom) / 2,
    widthCm: right - left,
    depthCm: bottom - top,
  };
}

/** Returns the shorter side of `overlap`. */
export function getOverlapCm(overlap: Size): number {
  return Math.min(overlap.widthCm, overlap.depthCm);
}

/** Returns the area inside `room` that each pair of footprints shares. */
export function listLampOverlaps(room: Size, lamps: Lamp[]): Bounds[] {
  const floor = toBounds(getRoomCenter(room), room);
  const footprints = listFootprintBounds(lamps);
  return footprints
    .flatMap((footprint, index) =>
      footprints
        .slice(index + 1)
        .map(other => intersectBounds([floor, footprint, other]))
    )
    .filter(overlap => getOverlapCm(overlap) >= MIN_OVERLAP_CM);
}
