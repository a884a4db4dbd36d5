import sharp from 'sharp';

export type Colour = [red: number, green: number, blue: number];

/** Three bytes a pixel, row by row. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

/** A rectangle in fractions of a picture's width and height, from its top left. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const WHOLE: Region = { x: 0, y: 0, width: 1, height: 1 };

/** Decodes a JPEG or PNG on white, ignoring any EXIF orientation. */
export async function readPixels(image: Uint8Array): Promise<Pixels> {
  const decoder = sharp(image).flatten({ background: 'white' }).toColourspace('srgb').raw();
  const { data, info } = await decoder.toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** `x` and `y` are fractions. */
export function colourAt({ width, height, data }: Pixels, x: number, y: number): Colour {
  const index = (fraction: number, length: number) => Math.min(length - 1, Math.floor(fraction * length));
  const start = (index(y, height) * width + index(x, width)) * 3;
  return [data[start]!, data[start + 1]!, data[start + 2]!];
}

export const isNear = (colour: Colour, wanted: Colour, tolerance = 48) =>
  colour.every((value, channel) => Math.abs(value - wanted[channel]!) <= tolerance);

/** How many pixels of a region are near a colour. */
export function countColour(pixels: Pixels, wanted: Colour, region = WHOLE): number {
  let count = 0;
  for (let y = region.y; y < region.y + region.height; y += 1 / pixels.height) {
    for (let x = region.x; x < region.x + region.width; x += 1 / pixels.width) {
      if (isNear(colourAt(pixels, x, y), wanted)) count += 1;
    }
  }
  return count;
}
