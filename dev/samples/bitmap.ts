/** Red, green and blue, each from 0 to 255. */
export type Color = readonly [number, number, number];

export interface Point {
  x: number;
  y: number;
}

const HEADER_BYTES = 54;

/** A 24-bit BMP file that can be drawn on with no canvas. `width` must be a multiple of 4. */
export class Bitmap {
  readonly bytes: Uint8Array;

  constructor(
    readonly width: number,
    readonly height: number
  ) {
    this.bytes = new Uint8Array(HEADER_BYTES + width * height * 3);
    const header = new DataView(this.bytes.buffer);
    header.setUint16(0, 0x424d); // "BM"
    header.setUint32(2, this.bytes.length, true);
    header.setUint32(10, HEADER_BYTES, true);
    header.setUint32(14, 40, true); // Size of the info header
    header.setInt32(18, width, true);
    header.setInt32(22, height, true);
    header.setUint16(26, 1, true); // Planes
    header.setUint16(28, 24, true); // Bits per pixel
  }

  setPixel(
    x: number,
    y: number,
    color: Color,
    brightness: number,
    opacity = 1
  ): void {
    // Rows run bottom-up, and channels are blue, green, red.
    const offset = HEADER_BYTES + ((this.height - 1 - y) * this.width + x) * 3;
    for (let channel = 0; channel < 3; channel += 1) {
      const value = Math.min((color[2 - channel] ?? 0) * brightness, 255);
      this.bytes[offset + channel] =
        value * opacity + (this.bytes[offset + channel] ?? 0) * (1 - opacity);
    }
  }

  /** Fills a shape that is symmetric around a line. `getHalfWidth` takes a position from 0 to 1 along it. */
  drawShape(
    start: Point,
    end: Point,
    color: Color,
    brightness: number,
    getHalfWidth: (position: number) => number
  ): void {
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const directionX = (end.x - start.x) / length;
    const directionY = (end.y - start.y) / length;
    const margin = Math.max(getHalfWidth(0), getHalfWidth(0.5)) * 1.4 + 2;
    const minX = Math.max(Math.floor(Math.min(start.x, end.x) - margin), 0);
    const minY = Math.max(Math.floor(Math.min(start.y, end.y) - margin), 0);
    const maxX = Math.min(Math.max(start.x, end.x) + margin, this.width);
    const maxY = Math.min(Math.max(start.y, end.y) + margin, this.height);

    for (let y = minY; y < maxY; y += 1) {
      for (let x = minX; x < maxX; x += 1) {
        const position =
          ((x - start.x) * directionX + (y - start.y) * directionY) / length;
        if (position < 0 || position > 1) continue;
        const offset = (x - start.x) * directionY - (y - start.y) * directionX;
        const opacity = Math.min(
          getHalfWidth(position) - Math.abs(offset) + 0.5,
          1
        );
        if (opacity > 0)
          this.setPixel(
            x,
            y,
            color,
            brightness * (offset > 0 ? 1 : 0.86),
            opacity
          );
      }
    }
  }
}
