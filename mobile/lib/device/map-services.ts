import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapServices } from '../help/map-services';
import { DevicePinMap } from './pin-map';

// Android crashes when a map mounts without a Google Maps key. iOS uses Apple Maps, which needs none.
const canShowMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const deviceMapServices: MapServices = { PinMap: canShowMap ? DevicePinMap : null };
