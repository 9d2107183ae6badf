import {
  clampToRoom,
  fitItemsToRoom,
  isItemCovered,
  listLampOverlaps,
  listLayoutItems,
  toPotItem,
} from '@/domain/room/roomLayout';
import { buildLamp, buildPot } from '../../support/builders';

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

describe('fitItemsToRoom', () => {
  const items = [30, 90].map(xCm => toPotItem(buildPot({ xCm, yCm: 30 })));

  it('moves nothing while everything fits', () => {
    expect(fitItemsToRoom(items, ROOM, { widthCm: 110, depthCm: 60 })).toEqual(
      items
    );
  });

  it('scales the positions along the side that became too short', () => {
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
