import type { Coordinates } from '@eloba/contract/coordinates';
import { MINUTE_MS } from '@eloba/contract/durations';
import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 8000;
const RECENT_POSITION_OPTIONS = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 200 };

/** Shows the system prompt when the member has not answered it yet. */
export async function requestLocationPermission(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

async function readLocation(): Promise<Location.LocationObject | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  const recentLocation = await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS);
  return (
    recentLocation ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
  );
}

/** Never prompts. Returns null without permission, with location services off, or on timeout. */
export async function findPosition(): Promise<Coordinates | null> {
  const timeout = new Promise<null>((resolve) =>
    setTimeout(() => resolve(null), POSITION_TIMEOUT_MS),
  );
  const location = await Promise.race([readLocation().catch(() => null), timeout]);
  return location && { lat: location.coords.latitude, lng: location.coords.longitude };
}
