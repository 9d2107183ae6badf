import fc from 'fast-check';
import { findLampPosition, findPotPosition } from '@/domain/room/roomPlacement';
import { buildLamp, buildPot } from '../../support/builders';

const ROOM = { widthCm: 120, depthCm: 120 };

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
