import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/store/hooks';

// The banner does not scroll, so it must leave room for the screen's content.
const MAX_BANNER_FONT_SCALE = 1.4;

export function OfflineBanner() {
  const { t } = useTranslation();
  // Signed out, no socket is open to detect that the network is back.
  const isVisible = useAppSelector(
    (state) => state.connection.isOffline && state.session.account !== null,
  );
  if (!isVisible) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-gutter mb-2 flex-row items-center justify-center gap-2 rounded-row bg-warning-tint px-3 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text
        maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        variant="caption"
        tone="warning"
        className="shrink font-semibold"
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}
