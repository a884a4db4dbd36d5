import type { Images } from '@/services/ports/images';
import { fetchBlob } from './blobStore';

/** Resizes in native code, as a phone does. Expo's module does it in JavaScript in a browser, many times slower. */
export const resizeOnCanvas: Images['resize'] = async (uri, longEdge, encoding, rotation = 0) => {
  const picture = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, longEdge / Math.max(picture.width, picture.height));
  const [across, down] = [Math.round(picture.width * scale), Math.round(picture.height * scale)];
  const [width, height] = rotation % 180 === 0 ? [across, down] : [down, across];

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(picture, -across / 2, -down / 2, across, down);
  picture.close();

  const blob = await canvas.convertToBlob({ ...encoding, type: `image/${encoding.format}` });
  return { uri: URL.createObjectURL(blob), width, height };
};
