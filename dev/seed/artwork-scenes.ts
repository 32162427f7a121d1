// Each scene is SVG around the origin: its subject lies within ±50, and its ground reaches ±200.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawGround(top: number, color: string): string {
  return `<rect x="-200" y="${top}" width="400" height="300" fill="${color}"/>`;
}

function drawRidge(top: number, amplitude: number, phase: number, color: string): string {
  const points = repeatShape(81, (index) => {
    const height = Math.abs(Math.sin(index / 4 + phase)) + 0.15 * Math.sin(index * 1.7 + phase);
    return `L${index * 5 - 200} ${top + amplitude * height}`;
  });
  return `<path d="M-200 200${points}V200Z" fill="${color}"/>`;
}

function drawFlame(x: number, y: number, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="M-9 0C-16 -18 -6 -36 5 -48C3 -32 17 -18 9 0Z" fill="${color}"/>`;
}

function drawStar(x: number, y: number, radius: number, color: string): string {
  const square = `x="${-radius}" y="${-radius}" width="${2 * radius}" height="${2 * radius}"`;
  return `<g transform="translate(${x} ${y})" fill="${color}"><rect ${square}/><rect ${square} transform="rotate(45)"/></g>`;
}

function drawPomegranate(x: number, y: number, scale: number, color: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})"><path d="M-5 -18L-8 -28L-3 -24L0 -30L3 -24L8 -28L5 -18Z" fill="${color}"/>
    <circle r="20" fill="${color}"/><path d="M-14 -4A15 15 0 0 1 -5 -14" fill="none" stroke="#fff" stroke-opacity=".45" stroke-width="2.5"/></g>`;
}

const STARS = repeatShape(
  160,
  (index) =>
    `<circle cx="${((index * 83) % 300) - 150}" cy="${-((index * index * 7) % 131)}" r="${0.2 + (index % 3) / 7}" fill="#fff" opacity=".8"/>`,
);
const WAVES = repeatShape(
  22,
  (index) =>
    `<path d="M${((index * 17) % 40) - 30} ${24 + index * 3.5}h${10 + (index % 4) * 5}" stroke="#ffd9a0" stroke-width=".8" opacity="${0.8 - index / 30}"/>`,
);
const SKYLINE = repeatShape(
  50,
  (index) =>
    `<rect x="${index * 8 - 200}" y="${6 + ((index * 7) % 10)}" width="7" height="20" fill="#2a1b4d"/>`,
);
const CARPET_COLORS = ['#f3d9a4', '#14304f', '#d9902f', '#1f6f68', '#f3d9a4'];

export const ARTWORK_SCENES = {
  baku: {
    sky: ['#1b1464', '#ff8c69'],
    shapes: `${STARS}<circle cx="28" cy="-34" r="7" fill="#ffe9c4"/>${drawFlame(-22, 18, 0.9, '#3b82f6')}${drawFlame(22, 18, 0.85, '#22c55e')}
      ${drawFlame(0, 18, 1.2, '#ef4444')}${SKYLINE}${drawGround(20, '#1e1b4b')}${WAVES}`,
  },
  mountains: {
    sky: ['#5aa9e6', '#ffe8c2'],
    shapes: `<circle cx="18" cy="-32" r="13" fill="#fff6df"/>${drawRidge(-30, 28, 0, '#a5b8dc')}${drawRidge(-10, 22, 2, '#6b8cba')}
      ${drawRidge(12, 16, 4, '#3f7d6d')}${drawRidge(32, 12, 5, '#22574a')}${drawRidge(54, 10, 1, '#123a31')}`,
  },
  sea: {
    sky: ['#7c5cbf', '#ffb26b'],
    shapes: `<circle cy="8" r="24" fill="#fff0c2"/>${drawGround(20, '#155e75')}${WAVES}
      <path d="M14 22H40L35 27H18ZM26 20V-8L39 20ZM24 20V0L15 20Z" fill="#082f49"/>
      <path d="M-36 -26q4 -4 7 0q3 -4 7 0M-18 -36q3 -3 5 0q2 -3 5 0" fill="none" stroke="#3b2a5c"/>`,
  },
  tea: {
    sky: ['#0f4c4a', '#3d9a8b'],
    shapes: `${drawGround(22, '#7a4522')}<ellipse cy="34" rx="32" ry="8" fill="#fdf6e9" stroke="#d9a441"/>
      <path d="M-15 -24C-13 -12 -8 -8 -8 0C-8 8 -17 12 -16 22C-15 32 -8 34 0 34S15 32 16 22C17 12 8 8 8 0C8 -8 13 -12 15 -24Z" fill="#fff" opacity=".45"/>
      <path d="M-11.5 -16C-10 -10 -6.5 -7 -6.5 0C-6.5 9 -15 13 -14.5 22C-13 30 -7 31.5 0 31.5S13 30 14.5 22C15 13 6.5 9 6.5 0C6.5 -7 10 -10 11.5 -16Z" fill="#b4350b"/>
      <path d="M-5 -30c-6 -7 6 -10 0 -19M5 -29c-5 -6 5 -9 0 -15M-10 23q-1 -5 3 -10" fill="none" stroke="#fff" opacity=".55" stroke-width="1.5"/>
      <ellipse cx="21" cy="35" rx="7" ry="3" fill="#fde68a" stroke="#eab308"/>`,
  },
  pomegranates: {
    sky: ['#f7c59f', '#fdf0d5'],
    shapes: `${drawGround(24, '#2f6b55')}${drawPomegranate(-24, 14, 0.8, '#8f1226')}${drawPomegranate(27, 17, 0.7, '#a4161a')}${drawPomegranate(0, 14, 1.1, '#d0202f')}
      ${repeatShape(9, (index) => `<circle cx="${((index * 23) % 70) - 35}" cy="${39 + ((index * 5) % 8)}" r="1.5" fill="#f43f5e"/>`)}`,
  },
  carpet: {
    sky: ['#7d1420', '#9b1c28'],
    shapes: repeatShape(49, (index) => {
      const [x, y] = [(index % 7) * 56 - 168, Math.floor(index / 7) * 56 - 168];
      const medallion = CARPET_COLORS.map((color, layer) =>
        drawStar(x, y, 18 - layer * 3.8, color),
      );
      return medallion.join('') + drawStar(x + 28, y + 28, 5, '#d9902f');
    }),
  },
  novruz: {
    sky: ['#0b1026', '#5b2a52'],
    shapes: `${STARS}${drawGround(28, '#1c1226')}<circle cy="8" r="44" fill="#f97316" opacity=".14"/><circle cy="8" r="30" fill="#f97316" opacity=".18"/>
      ${drawFlame(-11, 30, 0.85, '#dc2626')}${drawFlame(11, 30, 0.75, '#dc2626')}${drawFlame(0, 30, 1.3, '#f97316')}${drawFlame(0, 30, 0.7, '#fde047')}
      <path d="M-22 37L22 29M22 37L-22 29" stroke="#5c3317" stroke-width="5"/>`,
  },
  berlin: {
    sky: ['#274690', '#ffc4a3'],
    shapes: `<circle cx="-24" cy="-4" r="15" fill="#fff1d6"/><path d="M9 20L11 -30L12 -52L13 -30L15 20Z" fill="#2a1b4d"/><circle cx="12" cy="-26" r="6" fill="#2a1b4d"/>
      <path d="M7 -26h10" stroke="#ffd9a0"/>${SKYLINE}${drawGround(20, '#233876')}${WAVES}`,
  },
} satisfies Record<string, { sky: [top: string, bottom: string]; shapes: string }>;

export type ArtworkScene = keyof typeof ARTWORK_SCENES;
