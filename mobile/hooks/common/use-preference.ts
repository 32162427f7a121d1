import { useAppSelector } from '@/store/hooks';
import type { Preferences } from '@/store/slices/preferences';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useAppSelector((state) => state.preferences[name]);
}
