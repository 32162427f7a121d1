import type { Language } from '@eloba/contract/common';
import type { Coordinates } from '@eloba/contract/coordinates';
import { getCountryName } from '@eloba/contract/countries';
import { getMissionSearchText, type Mission } from '@eloba/contract/missions';
import { foldSpelling } from '@eloba/contract/spelling';
import emergencyData from '@/assets/emergency-data.json';
import { getDistanceKm } from '../geography';
import type { StorageRecord } from '../storage/versioned-storage';

export const BUNDLED_MISSIONS = emergencyData.missions as Mission[];

/** The last directory that the server sent. It is public, so it outlives the account. */
export const directoryRecord: StorageRecord<Mission[] | null> = { key: 'missions' };

const EXPECTED_DETAILS = ['phone', 'emergencyPhone', 'address', 'hours', 'website'] as const;

export function listMissingDetails(mission: Mission) {
  const missingDetails = EXPECTED_DETAILS.filter((name) => !mission[name]);
  return mission.coordPrecision === 'site'
    ? missingDetails
    : [...missingDetails, 'position' as const];
}

export function searchMissions(missions: Mission[], query: string): Mission[] {
  if (!query) return missions;
  const words = foldSpelling(query).split(' ');
  return missions.filter((mission) => {
    const searchText = ` ${getMissionSearchText(mission)}`;
    return words.every((word) => searchText.includes(` ${word}`));
  });
}

/** Sorts by descending `getPriority`, then by country name, with an embassy before its consulates. */
export function sortMissions(
  missions: Mission[],
  language: Language,
  getPriority: (mission: Mission) => number,
): Mission[] {
  const collator = new Intl.Collator(language);
  return [...missions].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) ||
      collator.compare(
        getCountryName(left.countryCode, language),
        getCountryName(right.countryCode, language),
      ) ||
      Number(right.type === 'embassy') - Number(left.type === 'embassy') ||
      collator.compare(left.cityNames[language], right.cityNames[language]),
  );
}

/** Prefers a mission in `countryCode` to a closer one across a border. */
export function findNearestMission(
  missions: Mission[],
  countryCode: string,
  origin: Coordinates | undefined,
): Mission | undefined {
  const countryMissions = missions.filter((mission) => mission.countryCode === countryCode);
  if (!origin) return countryMissions.find(({ type }) => type === 'embassy') ?? countryMissions[0];
  const candidates = countryMissions.length > 0 ? countryMissions : [...missions];
  return candidates.sort(
    (left, right) => getDistanceKm(origin, left) - getDistanceKm(origin, right),
  )[0];
}
