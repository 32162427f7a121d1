import { Uniwind } from 'uniwind';
import { i18n } from '@/lib/i18n';
import { writeRecord } from '@/lib/storage/versioned-storage';
import { startListening } from '../listeners';
import { preferencesChanged, preferencesRecord } from '../slices/preferences';

startListening({
  actionCreator: preferencesChanged,
  async effect({ payload }, { getState }) {
    if (payload.theme) Uniwind.setTheme(payload.theme);
    if (payload.language) await i18n.changeLanguage(payload.language);
    await writeRecord(preferencesRecord, getState().preferences);
  },
});
