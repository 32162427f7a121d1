import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { BUTA_PATH } from '@/constants/brand';
import {
  type CarpetDesign,
  type CarpetPalette,
  getCarpetDesign,
  MOTIF_PATHS,
} from '@/lib/groups/carpet-design';

const MEDALLION_OFFSETS = [-150, 0, 150];
const QUADRANT_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)', 'scale(1 -1)', 'scale(-1 -1)'];
const BORDER_DIAMONDS_PATH = Array.from(
  { length: 10 },
  (_, index) => `M${index * 20 + 3} 89l7 -6l7 6l-7 6Z`,
).join('');

export interface CarpetProps {
  seed: string;
  palette?: CarpetPalette;
}

function Medallion({ palette, medallionPath, ornamentPath }: CarpetDesign) {
  return (
    <>
      <Path d={medallionPath} fill={palette.primary} stroke={palette.outline} strokeWidth={2.5} />
      <Path d={medallionPath} fill={palette.secondary} transform="scale(0.7)" />
      <Path d={ornamentPath} fill={palette.field} transform="scale(0.42)" />
      <Path d={MOTIF_PATHS.rosette} fill={palette.outline} transform="scale(0.2)" />
    </>
  );
}

/** One medallion, filling a square parent. */
export const CarpetEmblem = memo(function CarpetEmblem({ seed, palette }: CarpetProps) {
  const design = getCarpetDesign(seed, palette);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-66 -66 132 132">
      <Rect x={-66} y={-66} width={132} height={132} fill={design.palette.field} />
      <Medallion {...design} />
    </Svg>
  );
});

/** A carpet with three medallions, cropped to fill its parent. */
export const Carpet = memo(function Carpet({ seed, palette }: CarpetProps) {
  const design = getCarpetDesign(seed, palette);
  const { field, primary, secondary, outline } = design.palette;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-200 -100 400 200"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect x={-200} y={-100} width={400} height={200} fill={primary} />
      <Rect
        x={-204}
        y={-77}
        width={408}
        height={154}
        fill={field}
        stroke={outline}
        strokeWidth={2}
      />
      {QUADRANT_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={BORDER_DIAMONDS_PATH} fill={secondary} />
          <Path
            d={BUTA_PATH}
            fill={secondary}
            fillRule="evenodd"
            transform="translate(55 70) scale(0.42 -0.42)"
          />
          <Path d={design.ornamentPath} fill={outline} transform="translate(75 0) scale(0.2)" />
          <Path
            d="M36 59l5 5l-5 5l-5 -5ZM114 59l5 5l-5 5l-5 -5ZM186 59l5 5l-5 5l-5 -5Z"
            fill={outline}
          />
        </G>
      ))}
      {MEDALLION_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} 0) scale(1.1)`}>
          <Medallion {...design} />
        </G>
      ))}
    </Svg>
  );
});
