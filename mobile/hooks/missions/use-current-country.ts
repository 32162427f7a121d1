import { useStoredRecord } from '@/hooks/common/use-stored-record';
import { guessCountryCode } from '@/lib/missions/device-region';
import { getServices } from '@/lib/services';
import type { StorageRecord } from '@/lib/storage/versioned-storage';
import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/slices/session';

const countryChoiceRecord: StorageRecord<{ chosenCode: string; defaultCode?: string } | null> = {
  key: 'emergency-country',
};

/**
 * The country that the member is in, signed in or not. A manual choice lasts until the default
 * changes, so that a choice from an earlier trip does not show the wrong emergency numbers.
 */
export function useCurrentCountry() {
  const defaultCode = useAppSelector(selectAccount)?.countryCode ?? guessCountryCode();
  const [choice, saveChoice] = useStoredRecord(countryChoiceRecord);
  return {
    countryCode: choice && choice.defaultCode === defaultCode ? choice.chosenCode : defaultCode,
    chooseCountry(chosenCode: string): void {
      saveChoice({ chosenCode, defaultCode }).catch(getServices().reportError);
    },
  };
}
