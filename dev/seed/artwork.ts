import sharp from 'sharp';
import { ARTWORK_SCENES, type ArtworkScene } from './artwork-scenes';

export type { ArtworkScene };

/** Renders a scene as a JPEG. Its subject fills a centred square, and its ground fills the rest. */
export function renderArtwork(
  scene: ArtworkScene | { sky: string[]; shapes: string },
  { width = 720, height = 1280 } = {},
): Promise<Buffer> {
  const { sky, shapes } = typeof scene === 'string' ? ARTWORK_SCENES[scene] : scene;
  const scale = Math.min(width, height) / 100;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <g transform="translate(${width / 2} ${height / 2}) scale(${scale})" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
