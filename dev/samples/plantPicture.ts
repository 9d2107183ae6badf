import { Bitmap, type Color, type Point } from './bitmap';

export interface PlantPicture {
  dayNumber: number;
  /** Days since flowering began, or 0 before it. */
  floweringDays: number;
  isOutdoor: boolean;
  hasYellowLeaves: boolean;
}

const WIDTH = 480;
const HEIGHT = 640;
const SOIL: Point = { x: WIDTH / 2, y: 470 };
const COLORS = {
  tent: [112, 106, 104],
  sky: [176, 210, 235],
  pot: [38, 40, 46],
  terracotta: [186, 104, 66],
  soil: [70, 50, 36],
  stem: [124, 168, 84],
  leaf: [72, 158, 72],
  yellowLeaf: [226, 208, 84],
  bud: [176, 200, 128],
  pistil: [240, 190, 130],
} satisfies Record<string, Color>;

/** `angle` is in radians, clockwise from straight up. */
function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return {
    x: x + Math.sin(angle) * distance,
    y: y - Math.cos(angle) * distance,
  };
}

function drawBackground(bitmap: Bitmap, isOutdoor: boolean): void {
  const color = isOutdoor ? COLORS.sky : COLORS.tent;
  const falloff = isOutdoor ? 0.3 : 1.3;
  for (let y = 0; y < HEIGHT; y += 1) {
    for (let x = 0; x < WIDTH; x += 1) {
      const lampDistance = Math.sqrt((x - SOIL.x) ** 2 * 2 + y ** 2) / HEIGHT;
      bitmap.setPixel(x, y, color, 1 + falloff * (0.6 - lampDistance));
    }
  }
}

function drawEllipse(
  bitmap: Bitmap,
  center: Point,
  radiusX: number,
  radiusY: number,
  color: Color
): void {
  bitmap.drawShape(
    movePoint(center, 0, radiusY),
    movePoint(center, 0, -radiusY),
    color,
    1,
    position => radiusX * 2 * Math.sqrt(position * (1 - position))
  );
}

function drawPot(bitmap: Bitmap, color: Color): void {
  bitmap.drawShape(
    SOIL,
    { x: SOIL.x, y: HEIGHT },
    color,
    1,
    position => 112 - 20 * position
  );
  drawEllipse(bitmap, SOIL, 116, 28, color);
  drawEllipse(bitmap, SOIL, 104, 21, COLORS.soil);
}

function drawLeaf(
  bitmap: Bitmap,
  base: Point,
  angle: number,
  length: number,
  color: Color
): void {
  const sideCount = length > 55 ? 3 : 1;
  const brightness = 1.3 - (base.y / HEIGHT) * 0.8;
  for (let index = -sideCount; index <= sideCount; index += 1) {
    const leafletLength = length * (1 - Math.abs(index) * 0.18);
    bitmap.drawShape(
      base,
      movePoint(base, angle + index * 0.5, leafletLength),
      color,
      brightness,
      position => {
        const serration = 0.8 + 0.3 * ((position * 9) % 1);
        return leafletLength * 0.12 * Math.sin(Math.PI * position) * serration;
      }
    );
  }
}

function drawBud(bitmap: Bitmap, center: Point, size: number): void {
  drawEllipse(bitmap, center, size * 0.55, size, COLORS.bud);
  for (let index = 0; index < size; index += 1) {
    const start = {
      x: center.x + Math.sin(index * 2.4) * size * 0.4,
      y: center.y + (index * 1.7 - size * 0.85),
    };
    bitmap.drawShape(
      start,
      movePoint(start, Math.sin(index * 2.4), 8),
      COLORS.pistil,
      1,
      () => 0.7
    );
  }
}

/** Draws a potted plant of the given age, and returns it as a BMP file. */
export function drawPlantPicture({
  dayNumber,
  floweringDays,
  isOutdoor,
  hasYellowLeaves,
}: PlantPicture): Uint8Array {
  const bitmap = new Bitmap(WIDTH, HEIGHT);
  const stemHeight = 350 * (1 - Math.exp(-dayNumber / 28));
  const nodeCount = Math.ceil(stemHeight / 48);
  const budSize = Math.min(floweringDays, 32);
  const top = movePoint(SOIL, 0, stemHeight);
  drawBackground(bitmap, isOutdoor);
  drawPot(bitmap, isOutdoor ? COLORS.terracotta : COLORS.pot);
  bitmap.drawShape(
    SOIL,
    top,
    COLORS.stem,
    1,
    position => 2 + (nodeCount / 2) * (1 - position)
  );

  for (let nodeIndex = 1; nodeIndex <= nodeCount; nodeIndex += 1) {
    const position = nodeIndex / nodeCount;
    const node = movePoint(SOIL, 0, stemHeight * position);
    const reach = (48 + stemHeight * 0.16) * (1.35 - position * 0.8);
    const color =
      hasYellowLeaves && nodeIndex === 1 ? COLORS.yellowLeaf : COLORS.leaf;
    for (const side of [-1, 1]) {
      const variation = Math.sin(dayNumber + nodeIndex * 5 + side) * 0.16;
      const angle = side * (1.35 - position * 0.45) + variation;
      const leafBase = movePoint(node, angle, reach * (1.1 - position * 0.7));
      bitmap.drawShape(node, leafBase, COLORS.stem, 1, () => 1.4);
      drawLeaf(bitmap, leafBase, angle * 1.35, reach, color);
      if (nodeCount > 3)
        drawLeaf(
          bitmap,
          movePoint(node, angle, reach * 0.25),
          angle * 0.45,
          reach * 0.7,
          COLORS.leaf
        );
      if (budSize > 0 && nodeIndex < nodeCount - 1)
        drawBud(bitmap, leafBase, budSize * 0.65);
    }
  }
  if (budSize > 0) drawBud(bitmap, top, budSize * 1.4);
  return bitmap.bytes;
}
