import type { Coordinates } from '@eloba/contract/coordinates';
import { getCalendars } from 'expo-localization';
import emergencyData from '@/assets/emergency-data.json';

function findDeviceTimeZone() {
  const deviceTimeZone = getCalendars()[0]?.timeZone;
  return emergencyData.timeZones.find(({ timeZone }) => timeZone === deviceTimeZone);
}

/** Uses the time zone, which follows a traveller, whereas the phone's region setting does not. */
export function guessCountryCode(): string | undefined {
  return findDeviceTimeZone()?.countryCode;
}

/** Returns the centre of a large city in the country, preferably one in the device's time zone. */
export function guessPosition(countryCode: string): Coordinates | undefined {
  return [findDeviceTimeZone(), ...emergencyData.timeZones].find(
    (zone) => zone?.countryCode === countryCode,
  );
}
