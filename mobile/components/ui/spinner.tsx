import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Tone } from './text';
import { useThemeColor } from './theme-color';

export function Spinner({ tone = 'accent' }: { tone?: Tone }) {
  const { t } = useTranslation();
  const color = useThemeColor(
    tone === 'onAccent' || tone === 'onDanger' ? 'accent-foreground' : 'accent',
  );
  return <ActivityIndicator aria-label={t('common.loading')} color={color} />;
}
