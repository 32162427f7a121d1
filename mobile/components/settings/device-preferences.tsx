import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/options';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type Preferences, preferencesChanged } from '@/store/slices/preferences';
import { ChoiceRow } from './choice-row';

export function DevicePreferences() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const themeOptions: Option<Preferences['theme']>[] = [
    { value: 'system', label: t('settings.theme.system'), icon: 'phone-portrait-outline' },
    { value: 'light', label: t('settings.theme.light'), icon: 'sunny-outline' },
    { value: 'dark', label: t('settings.theme.dark'), icon: 'moon-outline' },
  ];

  return (
    <Section title={t('settings.sections.app')}>
      <ChoiceRow
        title={t('settings.language')}
        icon="language-outline"
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
      <ChoiceRow
        title={t('settings.theme.title')}
        icon="contrast-outline"
        options={themeOptions}
        value={preferences.theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
      />
      <SwitchRow
        title={t('settings.dataSaver.title')}
        subtitle={t('settings.dataSaver.subtitle')}
        icon="cellular-outline"
        isOn={preferences.isDataSaverOn}
        onChange={(isDataSaverOn) => dispatch(preferencesChanged({ isDataSaverOn }))}
      />
    </Section>
  );
}
