import {
  buildCanvasLayout,
  DEFAULT_VIEWPORT,
  findItemAt,
  getGridStepCm,
  panViewport,
  toRoomPosition,
  zoomViewport,
} from '@/domain/room/roomCanvas';
import { toPotItem } from '@/domain/room/roomLayout';
import { buildPot } from '../../support/builders';

const LAYOUT = buildCanvasLayout({ widthCm: 100, depthCm: 100 }, 352, 400);
const CENTER = { x: 186, y: 186 };

it('fits a deep room to the height and centres it', () => {
  expect(
    buildCanvasLayout({ widthCm: 100, depthCm: 300 }, 352, 352)
  ).toMatchObject({ pointsPerCm: 1, height: 352, origin: { x: 136, y: 36 } });
});

it('keeps the same position under the fingers while zooming', () => {
  const viewport = zoomViewport(DEFAULT_VIEWPORT, 2, CENTER, LAYOUT);
  expect(toRoomPosition(CENTER, viewport, LAYOUT)).toEqual({
    xCm: 50,
    yCm: 50,
  });
});

it.each([
  [0.2, 1],
  [50, 3],
])('limits a pinch by %d to zoom %d', (factor, expectedZoom) => {
  expect(zoomViewport(DEFAULT_VIEWPORT, factor, CENTER, LAYOUT).zoom).toBe(
    expectedZoom
  );
});

it('stops panning at the edges of the drawing', () => {
  expect(
    panViewport({ x: -100, y: -100, zoom: 2 }, { x: 900, y: -900 }, LAYOUT)
  ).toEqual({ x: 0, y: -352, zoom: 2 });
});

it.each([
  [120, 'metric', 10],
  [5000, 'metric', 250],
  [120, 'imperial', 15.24],
] as const)(
  'gives a %d cm room in %s units a %d cm grid',
  (widthCm, unitSystem, expectedStepCm) => {
    expect(getGridStepCm({ widthCm, depthCm: 100 }, unitSystem)).toBe(
      expectedStepCm
    );
  }
);

describe('findItemAt', () => {
  const items = [
    buildPot({ label: 'A', xCm: 50, sizeCm: 4 }),
    buildPot({ label: 'B', xCm: 53, sizeCm: 4 }),
  ].map(toPotItem);

  it('returns the topmost item', () => {
    expect(findItemAt(items, { xCm: 51, yCm: 50 }, 20)?.id).toBe('pot-B');
  });

  it('returns the nearest small item within the touch target', () => {
    expect(findItemAt(items, { xCm: 45, yCm: 50 }, 20)?.id).toBe('pot-A');
  });

  it('returns nothing on the empty floor', () => {
    expect(findItemAt(items, { xCm: 30, yCm: 50 }, 20)).toBeUndefined();
  });
});
