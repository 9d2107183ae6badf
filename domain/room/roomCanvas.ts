import type { UnitSystem } from '../units';
import type { Position } from './room';
import type { LayoutItem, Size } from './roomLayout';

// The functions marked as worklets run on the UI thread during a gesture.

/** In screen points, from the canvas's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** The canvas's size, and the room's scale and origin in it at zoom 1. */
export interface CanvasLayout {
  width: number;
  height: number;
  origin: Point;
  pointsPerCm: number;
  maxZoom: number;
}

/** A point of the drawing appears at point × `zoom` + (`x`, `y`). */
export interface Viewport extends Point {
  zoom: number;
}

export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

/** `start` holds the dimension labels. */
const MARGIN = { start: 36, end: 16 };
const MIN_CANVAS_HEIGHT = 160;
/** The zoom reaches both this factor and this scale. */
const MAX_ZOOM = { factor: 3, pointsPerCm: 2 };
const MAX_GRID_LINE_COUNT = 20;
const GRID_STEPS_CM: Record<UnitSystem, number[]> = {
  metric: [10, 25, 50, 100, 250],
  imperial: [15.24, 30.48, 60.96, 152.4, 304.8],
};

export function buildCanvasLayout(
  room: Size,
  width: number,
  maxHeight: number
): CanvasLayout {
  const marginSum = MARGIN.start + MARGIN.end;
  const pointsPerCm = Math.min(
    (width - marginSum) / room.widthCm,
    (Math.max(maxHeight, MIN_CANVAS_HEIGHT) - marginSum) / room.depthCm
  );
  const height = Math.max(
    room.depthCm * pointsPerCm + marginSum,
    MIN_CANVAS_HEIGHT
  );
  const getOffset = (length: number, sideCm: number) =>
    MARGIN.start + (length - marginSum - sideCm * pointsPerCm) / 2;
  return {
    width,
    height,
    origin: {
      x: getOffset(width, room.widthCm),
      y: getOffset(height, room.depthCm),
    },
    pointsPerCm,
    maxZoom: Math.max(MAX_ZOOM.factor, MAX_ZOOM.pointsPerCm / pointsPerCm),
  };
}

export function getGridStepCm(room: Size, unitSystem: UnitSystem): number {
  const minStepCm = Math.max(room.widthCm, room.depthCm) / MAX_GRID_LINE_COUNT;
  return (
    GRID_STEPS_CM[unitSystem].find(stepCm => stepCm >= minStepCm) ?? minStepCm
  );
}

export function toRoomPosition(
  point: Point,
  viewport: Viewport,
  layout: CanvasLayout
): Position {
  'worklet';
  return {
    xCm:
      ((point.x - viewport.x) / viewport.zoom - layout.origin.x) /
      layout.pointsPerCm,
    yCm:
      ((point.y - viewport.y) / viewport.zoom - layout.origin.y) /
      layout.pointsPerCm,
  };
}

/** Shifts `viewport` by `change`, as far as the drawing still fills the canvas. */
export function panViewport(
  viewport: Viewport,
  change: Point,
  layout: CanvasLayout
): Viewport {
  'worklet';
  const { x, y, zoom } = viewport;
  return {
    x: Math.min(Math.max(x + change.x, layout.width * (1 - zoom)), 0),
    y: Math.min(Math.max(y + change.y, layout.height * (1 - zoom)), 0),
    zoom,
  };
}

/** Multiplies the zoom by `factor`, keeping the drawing still under `focalPoint`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  layout: CanvasLayout
): Viewport {
  'worklet';
  const zoom = Math.min(Math.max(viewport.zoom * factor, 1), layout.maxZoom);
  const shiftShare = 1 - zoom / viewport.zoom;
  return panViewport(
    { ...viewport, zoom },
    {
      x: (focalPoint.x - viewport.x) * shiftShare,
      y: (focalPoint.y - viewport.y) * shiftShare,
    },
    layout
  );
}

/**
 * Returns the topmost of `items` at `position`. Failing that, it treats every
 * item as at least `minSizeCm` across and returns the nearest match.
 */
export function findItemAt(
  items: LayoutItem[],
  position: Position,
  minSizeCm: number
): LayoutItem | undefined {
  'worklet';
  const listMatches = (sizeCm: number) =>
    items.filter(
      item =>
        Math.abs(item.xCm - position.xCm) <=
          Math.max(item.widthCm, sizeCm) / 2 &&
        Math.abs(item.yCm - position.yCm) <= Math.max(item.depthCm, sizeCm) / 2
    );
  const getDistanceCm = (item: LayoutItem) =>
    Math.hypot(item.xCm - position.xCm, item.yCm - position.yCm);
  return (
    listMatches(0).at(-1) ??
    listMatches(minSizeCm).sort(
      (first, second) => getDistanceCm(first) - getDistanceCm(second)
    )[0]
  );
}

export function isInsideRoom({ xCm, yCm }: Position, room: Size): boolean {
  return xCm >= 0 && xCm <= room.widthCm && yCm >= 0 && yCm <= room.depthCm;
}
