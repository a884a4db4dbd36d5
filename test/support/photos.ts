import sharp from 'sharp';
import type { Rotation } from '@/types/photo';
import type { NodeServices } from '../../dev/node/services';
import { colourAt, isNear, WHOLE, type Colour, type Pixels } from './pixels';

/** The quarters of an upright test photo, clockwise from the top left: pink, green, yellow, blue. */
export const QUARTER_COLOURS: Colour[] = [
  [220, 40, 120],
  [40, 170, 70],
  [240, 210, 50],
  [40, 80, 220],
];
const QUARTER_CORNERS = [
  [0, 0],
  [0.5, 0],
  [0.5, 0.5],
  [0, 0.5],
] as const;

// How a camera stores an upright scene under each EXIF orientation: mirrored or not, then turned clockwise.
const STORED_AS: [mirrored: boolean, turn: number][] = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

export interface PhotoOptions {
  /** As seen upright. */
  width?: number;
  height?: number;
  /** Photos with different seeds have different pixels. */
  seed?: number;
  /** EXIF orientation, 1 to 8. The pixels are stored turned to match. */
  orientation?: number;
  /** EXIF capture time, such as `2027:01:07 09:30:00`. */
  takenAt?: string;
  /** Adds a position to the EXIF data. */
  withPosition?: boolean;
}

/** A JPEG of four coloured quarters, whose way up `rotationOf` can tell. */
export async function drawPhoto(options: PhotoOptions = {}): Promise<Buffer> {
  const { width = 640, height = 480, seed = 0, orientation = 1, takenAt, withPosition } = options;
  const quarters = QUARTER_CORNERS.map(
    ([x, y], index) =>
      `<rect x="${x}" y="${y}" width="0.5" height="0.5" fill="rgb(${QUARTER_COLOURS[index]})"/>`,
  );
  const bars = [...seed.toString(2).padStart(16, '0')].map(
    (bit, index) =>
      `<rect x="${index / 16}" y="0.47" width="0.0625" height="0.06" fill="${bit === '1' ? 'white' : 'gray'}"/>`,
  );
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1 1" ` +
    `preserveAspectRatio="none">${[...quarters, ...bars].join('')}</svg>`;

  const [mirrored, turn] = STORED_AS[orientation - 1]!;
  return sharp(Buffer.from(svg))
    .flop(mirrored)
    .rotate(turn)
    .withExif({
      IFD2: takenAt ? { DateTimeOriginal: takenAt } : {},
      IFD3: withPosition
        ? {
            GPSLatitudeRef: 'N',
            GPSLatitude: '35/1 41/1 0/1',
            GPSLongitudeRef: 'E',
            GPSLongitude: '139/1 46/1 0/1',
          }
        : {},
    })
    .withMetadata({ orientation })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** A drawn photo in a temporary file, ready to be imported. */
export const drawPhotoFile = async (services: Pick<NodeServices, 'writeTemporary'>, options?: PhotoOptions) =>
  services.writeTemporary(await drawPhoto(options), 'jpg');

/** How far clockwise the drawn photo in a region is turned. Null if it is mirrored or isn't there. */
export function rotationOf(pixels: Pixels, region = WHOLE): Rotation | null {
  const seen = QUARTER_CORNERS.map(([x, y]) =>
    colourAt(pixels, region.x + (x + 0.25) * region.width, region.y + (y + 0.25) * region.height),
  );
  const turns = [0, 1, 2, 3].find((turn) =>
    QUARTER_COLOURS.every((colour, index) => isNear(seen[(index + turn) % 4]!, colour)),
  );
  return turns === undefined ? null : ((turns * 90) as Rotation);
}
