import type { Lamp, LampSpecification, Position, Pot, Room } from './room';
import {
  calculateClearanceCm,
  clampToRoom,
  getFootprintSize,
  getHousingSize,
  getPotSize,
  getRoomCenter,
  listFootprintBounds,
  toBounds,
  type Bounds,
  type Size,
} from './roomLayout';

const CANDIDATE_STEP_COUNT = 24;

/** Returns the free position nearest the centre, or the one with the least overlap in a full room. */
function findFreePosition(
  room: Size,
  size: Size,
  obstacles: Bounds[]
): Position {
  const center = getRoomCenter(room);
  const shares = Array.from(
    { length: CANDIDATE_STEP_COUNT + 1 },
    (_, index) => index / CANDIDATE_STEP_COUNT
  );
  const candidates = shares.flatMap(depthShare =>
    shares.map(widthShare => {
      const position = clampToRoom(
        {
          xCm: Math.round(room.widthCm * widthShare),
          yCm: Math.round(room.depthCm * depthShare),
        },
        size,
        room
      );
      return {
        position,
        overlapCm: Math.max(
          -calculateClearanceCm(toBounds(position, size), obstacles),
          0
        ),
        distanceCm: Math.hypot(
          position.xCm - center.xCm,
          position.yCm - center.yCm
        ),
      };
    })
  );
  const bestCandidate = candidates.reduce((best, candidate) => {
    const isBetter =
      candidate.overlapCm === best.overlapCm
        ? candidate.distanceCm < best.distanceCm
        : candidate.overlapCm < best.overlapCm;
    return isBetter ? candidate : best;
  });
  return bestCandidate.position;
}

/** Avoids the other pots and, where there is space, the lamp housings that would cover it. */
export function findPotPosition(
  room: Size,
  pot: Pick<Pot, 'sizeCm'>,
  pots: Pot[],
  lamps: Lamp[]
): Position {
  const size = getPotSize(pot);
  const potBounds = pots.map(other => toBounds(other, getPotSize(other)));
  const position = findFreePosition(room, size, [
    ...potBounds,
    ...listHousingBounds(room, lamps),
  ]);
  return calculateClearanceCm(toBounds(position, size), potBounds) >= 0
    ? position
    : findFreePosition(room, size, potBounds);
}

/** Overlaps the other footprints as little as possible, and keeps the housings apart. */
export function findLampPosition(
  room: Size,
  lamp: LampSpecification,
  lamps: Lamp[]
): Position {
  const size = getHousingSize(lamp, room);
  const housings = listHousingBounds(room, lamps);
  const position = findFreePosition(
    room,
    getFootprintSize(lamp),
    listFootprintBounds(lamps)
  );
  return calculateClearanceCm(toBounds(position, size), housings) >= 0
    ? position
    : findFreePosition(room, size, housings);
}

function listHousingBounds(room: Size, lamps: Lamp[]): Bounds[] {
  return lamps.map(lamp => toBounds(lamp, getHousingSize(lamp, room)));
}

/** Spreads `itemCount` positions evenly over `room`, centring a partial last row. */
export function listGridPositions(room: Room, itemCount: number): Position[] {
  const idealRowCount = Math.round(
    Math.sqrt((itemCount * room.depthCm) / room.widthCm)
  );
  const columnCount = Math.ceil(itemCount / Math.max(idealRowCount, 1));
  const rowCount = Math.ceil(itemCount / columnCount);
  return Array.from({ length: itemCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, itemCount - rowIndex * columnCount);
    return {
      xCm: Math.round(
        (((index % columnCount) + 0.5) * room.widthCm) / rowLength
      ),
      yCm: Math.round(((rowIndex + 0.5) * room.depthCm) / rowCount),
    };
  });
}
