import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useUniwind } from 'uniwind';
import type { PinMapProps } from '../help/map-services';

export function DevicePinMap({ initialRegion, pins, onPinPress }: PinMapProps) {
  const isDark = useUniwind().theme === 'dark';
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={{
        latitude: initialRegion.lat,
        longitude: initialRegion.lng,
        latitudeDelta: initialRegion.latSpan,
        longitudeDelta: initialRegion.lngSpan,
      }}
      // Android's toolbar offers directions to a tapped pin, and this map is for display only.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
    >
      {pins.map(({ id, lat, lng, color, label }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={color}
          accessibilityLabel={label}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </MapView>
  );
}
