import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Images } from '@/services/ports/images';
import { requireWholeImage } from './wholeImage';

export const resize: Images['resize'] = async (uri, longEdge, encoding, rotation = 0) => {
  // Each of these holds a decoded bitmap, 48 MB for a camera's photo, until it is released.
  const held: { release(): void }[] = [];
  const hold = <Native extends (typeof held)[number]>(native: Native) => {
    held.push(native);
    return native;
  };

  try {
    // Both platforms apply the EXIF orientation as they load, and save no EXIF.
    const context = hold(ImageManipulator.manipulate(uri));
    const { width, height } = hold(await context.renderAsync());
    const scale = longEdge / Math.max(width, height);
    // Left to work out the second edge, the platforms round it differently, and Android down to 0.
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
    if (scale < 1) context.resize({ width: scaled(width), height: scaled(height) });
    if (rotation !== 0) context.rotate(rotation);

    const saved = await hold(await context.renderAsync()).saveAsync(
      encoding.format === 'png'
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: encoding.quality },
    );
    requireWholeImage(saved.uri, encoding.format);
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    held.forEach((native) => native.release());
  }
};
