export interface CarpetPalette {
  field: string;
  primary: string;
  secondary: string;
  outline: string;
}

export interface CarpetDesign {
  palette: CarpetPalette;
  /** An SVG path centred on the origin, within a 100×100 box. */
  medallionPath: string;
  ornamentPath: string;
}

// Artwork colours, after the natural dyes of Azerbaijani carpets. They do not follow the theme.
export const CARPET_PALETTES = {
  madder: { field: '#8f1d2c', primary: '#16304f', secondary: '#e3a73b', outline: '#f8ecd2' },
  indigo: { field: '#17325c', primary: '#b8362f', secondary: '#e6b450', outline: '#f4ead5' },
  emerald: { field: '#14573c', primary: '#a52a2f', secondary: '#e8bd55', outline: '#f6f0d8' },
  teal: { field: '#0f5f6b', primary: '#132c45', secondary: '#ef9b56', outline: '#f5efdc' },
  saffron: { field: '#c9821f', primary: '#7c1d26', secondary: '#1c4658', outline: '#fdf3da' },
  plum: { field: '#54214a', primary: '#15666b', secondary: '#eaa857', outline: '#f7e9dc' },
  terracotta: { field: '#b04a2b', primary: '#1b4a42', secondary: '#f0c36a', outline: '#fbf0dc' },
} satisfies Record<string, CarpetPalette>;

/** Builds a closed path with eightfold symmetry from the `x,y` points of its first octant. */
function buildSymmetricPath(octantPoints: string): string {
  const octant = octantPoints.split(' ').map((point) => {
    const [x = 0, y = 0] = point.split(',').map(Number);
    return { x, y };
  });
  const quadrant = [...octant, ...octant.map(({ x, y }) => ({ x: y, y: x })).reverse()];
  const half = [...quadrant, ...quadrant.map(({ x, y }) => ({ x: -x, y })).reverse()];
  const points = [...half, ...half.map(({ x, y }) => ({ x, y: -y })).reverse()];
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

export const MOTIF_PATHS = {
  star: buildSymmetricPath('50,0 35,15 35,35'),
  steppedDiamond: buildSymmetricPath('50,7 41,7 41,16 33,16 33,25 25,25'),
  rosette: buildSymmetricPath('33,0 50,21 23,23'),
  cross: buildSymmetricPath('50,0 40,12 40,22 22,22'),
  hookedDiamond: buildSymmetricPath('50,0 39,11 45,17 37,25 31,19 25,25'),
};

function computeHash(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    7,
  );
}

/** Returns the same design for the same `seed`. Without `palette`, the seed selects that too. */
export function getCarpetDesign(seed: string, palette?: CarpetPalette): CarpetDesign {
  const hash = computeHash(seed);
  const palettes = Object.values(CARPET_PALETTES);
  const motifs = Object.values(MOTIF_PATHS);
  const getMotif = (index: number) => motifs[index % motifs.length] ?? MOTIF_PATHS.star;
  return {
    palette: palette ?? palettes[hash % palettes.length] ?? CARPET_PALETTES.madder,
    medallionPath: getMotif(hash),
    ornamentPath: getMotif(Math.floor(hash / motifs.length)),
  };
}
