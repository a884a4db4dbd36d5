import sharp from 'sharp';
import { expect, test } from 'vitest';
import { SEAL_RING, SEAL_SIDE, sealCells } from '@/report/seal';
import { testServices } from '../../../test/support/services';
import { sealSvg } from './sealSvg';

const services = testServices();

async function inkOf(name: string) {
  const alpha = await sharp(Buffer.from(await sealSvg(services, name)))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return [...alpha.keys()]
    .filter((index) => alpha[index]! > 64)
    .map((index) => ({ x: (index % SEAL_SIDE) + 0.5, y: Math.floor(index / SEAL_SIDE) + 0.5 }));
}

const SQUARE_NAMES = Array.from({ length: 10 }, (_, index) => '圖'.repeat(index + 1));

test.each([...SQUARE_NAMES, '髙﨑𠮷田工務店', '(有)クリーンショ', 'gjy&Co.'])(
  '%s is all drawn, clear of the ring',
  async (name) => {
    const ink = await inkOf(name);
    for (const { x, y, width, height } of sealCells(name)) {
      expect(ink.some((dot) => dot.x > x && dot.x < x + width && dot.y > y && dot.y < y + height)).toBe(true);
    }
    const inside = SEAL_RING.radius - SEAL_RING.thickness / 2;
    const distances = ink.map(({ x, y }) => Math.hypot(x - SEAL_SIDE / 2, y - SEAL_SIDE / 2));
    expect(distances.filter((distance) => distance > inside - 3 && distance < inside - 1)).toEqual([]);
  },
);

test('a character that the font lacks is named', async () => {
  await expect(sealSvg(services, '山田😀')).rejects.toMatchObject({
    key: 'documents.errors.sealCharacter',
    values: { character: '😀' },
  });
});
