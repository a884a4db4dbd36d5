import type { Encoding, ImageFile, Images } from '@/services/ports/images';
import sharp, { type Sharp } from 'sharp';
import { sizedSvg } from '../standIns/sizedSvg';
import { pathOf, type WriteTemporary } from './files';

// sharp remembers files by name, and would go on reading one that has since been damaged.
sharp.cache(false);

export function createNodeImages(writeTemporary: WriteTemporary): Images {
  async function save(image: Sharp, encoding: Encoding): Promise<ImageFile> {
    const encoder =
      encoding.format === 'png'
        ? image.png()
        : image.flatten({ background: 'white' }).jpeg({ quality: Math.round(encoding.quality * 100) });
    const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
    return { uri: await writeTemporary(data, encoding.format), width: info.width, height: info.height };
  }

  return {
    async resize(uri, longEdge, encoding, rotation = 0) {
      const upright = sharp(pathOf(uri), { autoOrient: true }).rotate(rotation);
      return save(upright.resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true }), encoding);
    },
    async draw(drawing, encoding) {
      const shapes = Buffer.from(sizedSvg(drawing));
      if (!drawing.backgroundUri) return save(sharp(shapes), encoding);
      const ground = sharp(pathOf(drawing.backgroundUri)).resize(drawing.width, drawing.height, {
        fit: 'fill',
      });
      return save(ground.composite([{ input: shapes }]), encoding);
    },
  };
}
