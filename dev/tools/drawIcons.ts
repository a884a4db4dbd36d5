// Draws the app's icons: a stitch-bound report (つづり) with a site photo and a seal on its cover.
import { palette } from '@/constants/theme';
import sharp from 'sharp';

const { steel, steelInk, steelTint, card, line, vermilion } = palette;

const stitches = [290, 438, 586, 734]
  .map((y) => `<path d="M232 ${y}H318"/><circle cx="318" cy="${y}" r="7" fill="${steelInk}"/>`)
  .join('');

const report = `
  <rect x="258" y="214" width="560" height="648" rx="44" fill="${steelInk}"/>
  <rect x="232" y="188" width="560" height="648" rx="44" fill="${card}"/>
  <g stroke="${steelInk}" stroke-width="14" fill="none"><path d="M318 188V836"/>${stitches}</g>
  <rect x="378" y="256" width="354" height="290" rx="26" fill="${steelTint}"/>
  <path d="M555 304L682 412H646V504H584V440H526V504H464V412H428Z" fill="${steel}" stroke="${steel}" stroke-width="12" stroke-linejoin="round"/>
  <path d="M392 636H532M392 696H532M392 756H482" stroke="${line}" stroke-width="28" stroke-linecap="round"/>
  <g stroke="${vermilion}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="660" cy="696" r="70" stroke-width="16"/>
    <path d="M628 698L652 722L694 672" stroke-width="20"/>
  </g>`;

const ground = (corner: number) => `<rect width="1024" height="1024" rx="${corner}" fill="${steel}"/>`;
const scaled = (scale: number) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-522 -522)">${report}</g>`;
const tile = ground(230) + scaled(1);

const pictures = [
  { name: 'icon', pixels: 1024, art: ground(0) + scaled(1), opaque: true },
  // Android's masks keep only the middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, art: scaled(0.72) },
  { name: 'splash', pixels: 1024, art: tile },
  { name: 'mark', pixels: 256, art: tile },
  { name: 'icon', pixels: 256, art: tile, folder: 'server/assets' },
  { name: 'favicon', pixels: 64, art: ground(200) + scaled(1.2) },
];

for (const { name, pixels, art, opaque, folder = 'assets/images' } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${art}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(pixels);
  // The App Store refuses an icon that has an alpha channel.
  void (opaque ? image.removeAlpha() : image).toFile(`${folder}/${name}.png`);
}
