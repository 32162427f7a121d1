import emergencyData from '@/assets/emergency-data.json';

const EMERGENCY_SERVICES = ['general', 'ambulance', 'police', 'fire'] as const;
type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

const NUMBERS_BY_COUNTRY: Record<string, Record<EmergencyService, string>> = emergencyData.numbers;

export interface EmergencyNumber {
  phone: string;
  services: EmergencyService[];
}

/** Lists a country's numbers on record once each, with the general number first. */
export function listEmergencyNumbers(countryCode: string): EmergencyNumber[] {
  const numbers = NUMBERS_BY_COUNTRY[countryCode];
  if (!numbers) return [];
  const phones = new Set(EMERGENCY_SERVICES.map((service) => numbers[service]).filter(Boolean));
  return [...phones].map((phone) => ({
    phone,
    services: EMERGENCY_SERVICES.filter((service) => numbers[service] === phone),
  }));
}

/** Lists only the general number, or every number of a country that has no general one. */
export function listPrimaryEmergencyNumbers(countryCode: string): EmergencyNumber[] {
  const phone = NUMBERS_BY_COUNTRY[countryCode]?.general;
  return phone ? [{ phone, services: ['general'] }] : listEmergencyNumbers(countryCode);
}
