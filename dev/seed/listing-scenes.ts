// Scenes for `renderArtwork`, in the coordinates of artwork-scenes.ts.

function drawRectangle(x: number, y: number, width: number, height: number, color: string) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2" fill="${color}"/>`;
}

function drawWindow(x: number): string {
  return `<g transform="translate(${x} -38)">${drawRectangle(0, 0, 32, 34, '#bfe3f7')}
    <circle cx="23" cy="9" r="4" fill="#fff7d6"/><path d="M0 34V26Q8 18 16 27Q24 22 32 28V34Z" fill="#7fb88a"/>
    <path d="M0 0H32V34H0ZM16 0V34M0 15H32" fill="none" stroke="#fff" stroke-width="2"/></g>`;
}

function drawPlant(x: number, y: number): string {
  const leaves = [-35, -12, 12, 35].map(
    (angle) => `<ellipse cy="-13" rx="3.5" ry="13" fill="#2f7d4f" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${x} ${y})">${leaves.join('')}<path d="M-6 -1H6L4 12H-4Z" fill="#c8643c"/></g>`;
}

function drawLamp(x: number): string {
  return `<g transform="translate(${x} -26)"><path d="M0 -200V-8" stroke="#44403c" stroke-width=".6"/>
    <circle r="3" fill="#ffe9a8"/><path d="M-9 0A9 9 0 0 1 9 0Z" fill="#d9902f"/></g>`;
}

const FLOOR =
  drawRectangle(-200, 24, 400, 3, '#fff') + drawRectangle(-200, 26, 400, 200, '#c99a66');

export const LISTING_SCENES = {
  livingRoom: {
    sky: ['#fbeedb', '#f3dcbc'],
    shapes: `${FLOOR}${drawWindow(-34)}${drawLamp(20)}<ellipse cx="-6" cy="39" rx="44" ry="7" fill="#a8322d"/>
      ${drawRectangle(-36, 3, 56, 20, '#1f6f68')}${drawRectangle(-31, 8, 12, 10, '#f0c05a')}${drawRectangle(3, 8, 12, 10, '#fdf6e9')}
      ${drawRectangle(-36, 18, 56, 12, '#2b8a80')}${drawRectangle(-42, 12, 8, 20, '#195a55')}${drawRectangle(18, 12, 8, 20, '#195a55')}${drawPlant(38, 20)}`,
  },
  bedroom: {
    sky: ['#dfe7f5', '#c5d3ec'],
    shapes: `${FLOOR}${drawWindow(8)}${drawLamp(-24)}${drawRectangle(-44, -4, 5, 40, '#7a4522')}${drawRectangle(-40, 14, 62, 14, '#fff')}
      ${drawRectangle(-38, 8, 16, 7, '#fdf6e9')}${drawRectangle(-20, 12, 42, 18, '#d9645a')}${drawRectangle(20, 10, 4, 26, '#7a4522')}${drawPlant(38, 22)}`,
  },
  kitchen: {
    sky: ['#eef6ee', '#d8ebdc'],
    shapes: `${FLOOR}${drawWindow(6)}${drawRectangle(-46, -38, 20, 22, '#5f9c8a')}${drawRectangle(-25, -38, 20, 22, '#5f9c8a')}
      ${drawPlant(36, -8)}${drawRectangle(-18, -4, 14, 8, '#c0392b')}${drawRectangle(-46, 6, 92, 28, '#5f9c8a')}
      ${drawRectangle(-24, 6, 26, 28, '#e7e5e4')}${drawRectangle(-21, 14, 20, 15, '#44403c')}${drawRectangle(-48, 3, 96, 4, '#7a4522')}`,
  },
  bicycle: {
    sky: ['#fde9c8', '#f8cf9c'],
    shapes: `${drawRectangle(-200, 28, 400, 200, '#8d99a6')}<g fill="none" stroke-width="2.4">
      <g stroke="#292524"><circle cx="-26" cy="14" r="17"/><circle cx="26" cy="14" r="17"/><path d="M-18 -19H-7M16 -22H25"/></g>
      <path d="M-26 14H-4L19 -11H-11ZM-4 14L-13 -18M26 14L16 -21" stroke="#0f766e"/></g>`,
  },
};
