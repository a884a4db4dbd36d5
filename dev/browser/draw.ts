import type { Images } from '@/services/ports/images';
import { sizedSvg } from '../standIns/sizedSvg';

const loadImage = (uri: string) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('The image could not be decoded'));
    image.src = uri;
  });

/** In a browser view-shot paints a white ground, and the seal needs a clear one. */
export const drawOnCanvas: Images['draw'] = async (drawing, encoding) => {
  const { width, height, backgroundUri } = drawing;
  const canvas = new OffscreenCanvas(width, height);
  const shapes = `data:image/svg+xml,${encodeURIComponent(sizedSvg(drawing))}`;
  for (const layer of backgroundUri ? [backgroundUri, shapes] : [shapes]) {
    canvas.getContext('2d')?.drawImage(await loadImage(layer), 0, 0, width, height);
  }
  const blob = await canvas.convertToBlob({ ...encoding, type: `image/${encoding.format}` });
  return { uri: URL.createObjectURL(blob), width, height };
};
