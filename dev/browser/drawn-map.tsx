import { geoMercator, type GeoProjection } from 'd3-geo';
import { type PointerEvent, useState } from 'react';
import { type LayoutRectangle, Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { useThemeColor } from '@/components/ui/theme-color';
import type { MapPin, MapRegion, PinMapProps } from '@/lib/help/map-services';
import { DrawnMapBase } from './drawn-map-base';

const PIN_SIZE = 44;
const MIN_ZOOM = 1 / 512;
const MAX_ZOOM = 16;

/** `zoom` is relative to the initial region; `x` and `y` are the pan in pixels at zoom 1. */
const INITIAL_CAMERA = { zoom: 1, x: 0, y: 0 };

function createProjection(
  { lat, lng, latSpan, lngSpan }: MapRegion,
  { width, height }: LayoutRectangle,
  { zoom, x, y }: typeof INITIAL_CAMERA,
): GeoProjection {
  const corners = [-0.5, 0.5].map((side) => [lng + side * lngSpan, lat + side * latSpan]);
  const projection = geoMercator().fitSize([width, height], {
    type: 'MultiPoint',
    coordinates: corners,
  });
  return projection
    .center([lng, lat])
    .scale(projection.scale() * zoom)
    .translate([width / 2 + x * zoom, height / 2 + y * zoom])
    .clipExtent([
      [-1, -1],
      [width + 1, height + 1],
    ]);
}

function Pin({
  pin,
  projection,
  onPress,
}: {
  pin: MapPin;
  projection: GeoProjection;
  onPress(): void;
}) {
  const contrastColor = useThemeColor('surface');
  const [x, y] = projection([pin.lng, pin.lat]) ?? [0, 0];
  return (
    <Pressable
      role="button"
      aria-label={pin.label}
      onPress={onPress}
      style={{ position: 'absolute', left: x - PIN_SIZE / 2, top: y - PIN_SIZE }}
    >
      <svg aria-hidden width={PIN_SIZE} height={PIN_SIZE}>
        <path
          d="M22 43C13 32 7 26 7 17a15 15 0 0 1 30 0c0 9-6 15-15 26z"
          fill={pin.color}
          stroke={contrastColor}
          strokeWidth={2}
        />
        <text
          x={22}
          y={22}
          textAnchor="middle"
          fontFamily="Montserrat_700Bold"
          fontSize={14}
          fill={contrastColor}
        >
          {pin.requestCount}
        </text>
      </svg>
    </Pressable>
  );
}

/** A map that needs no tile service: drag to pan, and use the wheel or the buttons to zoom. */
export default function DrawnMap({ initialRegion, pins, onPinPress }: PinMapProps) {
  const [region] = useState(initialRegion);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const projection = layout?.width ? createProjection(region, layout, camera) : undefined;

  function zoomBy(factor: number) {
    setCamera((current) => ({
      ...current,
      zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, current.zoom * factor)),
    }));
  }

  function panCamera({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 0) return;
    setCamera(({ zoom, x, y }) => ({ zoom, x: x + movementX / zoom, y: y + movementY / zoom }));
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <div
        style={{
          position: 'absolute',
          inset: 0,
          touchAction: 'none',
          userSelect: 'none',
          cursor: 'grab',
        }}
        onPointerMove={panCamera}
        onWheel={(event) => zoomBy(2 ** (-event.deltaY / 300))}
      >
        {projection && <DrawnMapBase projection={projection} />}
      </div>
      {projection &&
        pins.map((pin) => (
          <Pin
            key={pin.id}
            pin={pin}
            projection={projection}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      <View style={{ position: 'absolute', right: 8, top: 8 }}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(3)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / 3)} />
      </View>
    </View>
  );
}
