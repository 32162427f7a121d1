// Renders the app's icons from the buta mark.
import path from 'node:path';
import sharp from 'sharp';
import { BUTA_PATH } from '../../mobile/constants/brand';

const ICONS = [
  { name: 'icon', size: 1024, margin: 24, color: '#f0fdf4', background: '#166534' },
  { name: 'adaptive-icon', size: 1024, margin: 52, color: '#f0fdf4' },
  { name: 'splash-light', size: 512, margin: 10, color: '#166534' },
  { name: 'splash-dark', size: 512, margin: 10, color: '#22c55e' },
  { name: 'favicon', size: 64, margin: 0, color: '#166534' },
];

for (const { name, size, margin, color, background } of ICONS) {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <path d="${BUTA_PATH}" fill="${color}" fill-rule="evenodd"/></svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(path.join(import.meta.dirname, `../../mobile/assets/${name}.png`));
}
