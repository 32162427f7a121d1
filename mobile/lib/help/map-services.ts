import type { Coordinates } from '@eloba/contract/coordinates';
import type { ComponentType } from 'react';

export interface MapPin extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  color: string;
  requestCount: number;
}

/** A centre, and the spans in degrees that must be visible around it. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface PinMapProps {
  initialRegion: MapRegion;
  pins: MapPin[];
  onPinPress?(pinId: string): void;
}

export interface MapServices {
  /** Fills its parent. Null when this build cannot show a map. */
  PinMap: ComponentType<PinMapProps> | null;
}
