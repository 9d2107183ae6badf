import fc from 'fast-check';
import {
  clampToRoom,
  fitItemsToRoom,
  isItemCovered,
  listLampOverlaps,
  listLayoutItems,
  toPotItem,
} from '@/domain/roomLayout';
import { findLampPosition, findPotPosition } from '@/domain/roomPlacement';
import { buildLamp, buildPot } from '../support/builders';

const ROOM = { widthCm: 120, depthCm: 120 };

describe('clampToRoom', () => {
  it('stops an item against the walls', () => {
    expect(
      clampToRoom({ xCm: 2, yCm: 119 }, { widthCm: 24, depthCm: 24 }, ROOM)
    ).toEqual({ xCm: 12, yCm: 108 });
  });

  it('centres an item that is wider than the room', () => {
    expect(
      clampToRoom({ xCm: 2, yCm: 30 }, { widthCm: 150, depthCm: 24 }, ROOM)
    ).toEqual({ xCm: 60, yCm: 30 });
  });
});

describe('findPotPosition', () => {
  it('returns the centre of an empty room', () => {
    expect(findPotPosition(ROOM, { sizeCm: 24 }, [], [])).toEqual({
      xCm: 60,
      yCm: 60,
    });
  });

  it('finds the one gap that fits', () => {
    const pots = [15, 45, 105].map(xCm =>
      buildPot({ xCm, yCm: 15, sizeCm: 30 })
    );
    expect(
      findPotPosition({ widthCm: 120, depthCm: 30 }, { sizeCm: 30 }, pots, [])
    ).toEqual({ xCm: 75, yCm: 15 });
  });

  it('uses the floor under a lamp when nothing else is free', () => {
    const pots = [15, 75].map(xCm => buildPot({ xCm, yCm: 15, sizeCm: 30 }));
    const lamps = [buildLamp({ xCm: 45, yCm: 15 })];
    expect(
      findPotPosition({ widthCm: 90, depthCm: 30 }, { sizeCm: 30 }, pots, lamps)
    ).toEqual({ xCm: 45, yCm: 15 });
  });

  it('overlaps none of up to four pots, wherever they are', () => {
    const coordinate = fc.integer({ min: 12, max: 108 });
    const positions = fc.array(
      fc.record({ xCm: coordinate, yCm: coordinate }),
      { maxLength: 4 }
    );
    fc.assert(
      fc.property(positions, others => {
        const { xCm, yCm } = findPotPosition(
          ROOM,
          { sizeCm: 24 },
          others.map(buildPot),
          []
        );
        expect(
          others.filter(
            other =>
              Math.abs(other.xCm - xCm) < 24 && Math.abs(other.yCm - yCm) < 24
          )
        ).toEqual([]);
      })
    );
  });
});

describe('findLampPosition', () => {
  it('puts a second lamp over the unlit half', () => {
    const lamp = buildLamp({
      footprintWCm: 60,
      footprintDCm: 120,
      xCm: 30,
      yCm: 60,
    });
    expect(findLampPosition(ROOM, lamp, [lamp])).toEqual({ xCm: 90, yCm: 60 });
  });

  it('overlaps as little as possible when the unlit part is too narrow', () => {
    const lamp = buildLamp({
      footprintWCm: 70,
      footprintDCm: 120,
      xCm: 35,
      yCm: 60,
    });
    expect(findLampPosition(ROOM, lamp, [lamp])).toEqual({ xCm: 85, yCm: 60 });
  });

  it('hangs a lamp beside one that lights the whole room', () => {
    const lamp = buildLamp({
      footprintWCm: 120,
      footprintDCm: 120,
      xCm: 60,
      yCm: 60,
    });
    expect(findLampPosition(ROOM, lamp, [lamp])).toEqual({ xCm: 60, yCm: 35 });
  });
});

describe('fitItemsToRoom', () => {
  const items = [30, 90].map(xCm => toPotItem(buildPot({ xCm, yCm: 30 })));

  it('moves nothing while everything fits', () => {
    expect(fitItemsToRoom(items, ROOM, { widthCm: 110, depthCm: 60 })).toEqual(
      items
    );
  });

  it('closes the items up along the side that became too short', () => {
    expect(
      fitItemsToRoom(items, ROOM, { widthCm: 60, depthCm: 120 })
    ).toMatchObject([
      { xCm: 15, yCm: 30 },
      { xCm: 45, yCm: 30 },
    ]);
  });
});

describe('listLampOverlaps', () => {
  const buildLamps = (footprintWCm: number, ...positions: number[]) =>
    positions.map(xCm =>
      buildLamp({ footprintWCm, footprintDCm: 150, xCm, yCm: 60 })
    );

  it('returns the shared strip, cut off at the walls', () => {
    expect(listLampOverlaps(ROOM, buildLamps(70, 30, 90))).toEqual([
      { xCm: 60, yCm: 60, widthCm: 10, depthCm: 120 },
    ]);
  });

  it('ignores footprints that only touch', () => {
    expect(listLampOverlaps(ROOM, buildLamps(60, 30, 90))).toEqual([]);
  });

  it('returns each pair once', () => {
    expect(listLampOverlaps(ROOM, buildLamps(100, 40, 60, 80))).toHaveLength(3);
  });
});

it('orders a small pot above a lamp and a large pot below it', () => {
  const pots = [
    buildPot({ label: 'A', sizeCm: 10 }),
    buildPot({ label: 'B', sizeCm: 40 }),
  ];
  expect(
    listLayoutItems(ROOM, pots, [buildLamp()]).map(item => item.id)
  ).toEqual(['pot-B', 'lamp', 'pot-A']);
});

it.each([
  [50, true],
  [80, false],
])(
  'with a small pot at %d cm, reports the lamp at 50 cm as covered: %s',
  (xCm, expected) => {
    const items = listLayoutItems(
      ROOM,
      [buildPot({ xCm, sizeCm: 10 })],
      [buildLamp()]
    );
    expect(isItemCovered(items[0]!, items)).toBe(expected);
  }
);
