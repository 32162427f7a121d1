import type { Currency, Language } from '@eloba/contract/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '@/lib/i18n';
import type { StorageRecord } from '@/lib/storage/versioned-storage';

/** Choices that belong to the device and survive signing out. */
export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  isMuted: boolean;
  isDataSaverOn: boolean;
  baseCurrency: Currency;
}

export const preferencesRecord: StorageRecord<Partial<Preferences>> = { key: 'preferences' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: getDeviceLanguage(),
    theme: 'system',
    isMuted: false,
    isDataSaverOn: false,
    baseCurrency: 'USD',
  }),
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
