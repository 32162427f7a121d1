import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconCircle } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { type Banner, banners } from '@/lib/notifications/alerts';
import { CATEGORY_ICONS } from './category-icons';

const BANNER_DURATION_MS = 5000;

/** A banner about a help request stays until it is opened or closed. */
function isPersistent(banner: Banner | undefined): boolean {
  return banner?.category === 'help';
}

export function BannerHost() {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const pathname = usePathname();
  const isLargeText = useIsLargeText();
  const [banner, setBanner] = useState<Banner>();

  const showBanner = useEffectEvent((next: Banner) => {
    if (next.path === pathname) return;
    AccessibilityInfo.announceForAccessibility(`${next.title}. ${next.body}`);
    setBanner((current) => (isPersistent(current) && !isPersistent(next) ? current : next));
  });
  useEffect(() => banners.subscribe((next) => showBanner(next)), []);

  useEffect(() => {
    if (!banner || isPersistent(banner)) return;
    const timer = setTimeout(() => setBanner(undefined), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  // The member has opened the banner's target by another route.
  if (banner?.path === pathname) setBanner(undefined);
  if (!banner) return null;

  return (
    <View
      role="region"
      aria-label={t('notifications.banner')}
      className="absolute inset-x-3 flex-row items-center rounded-card border border-accent bg-overlay pl-3 pr-1 shadow-floating"
      style={{ top: topInset + 6 }}
    >
      <Touchable
        className="flex-1 flex-row items-center gap-3 py-3"
        onPress={() => {
          setBanner(undefined);
          banner.onOpen();
        }}
      >
        {!isLargeText && <IconCircle name={CATEGORY_ICONS[banner.category]} tone="onAccent" />}
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {banner.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {banner.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        isPlain
        icon="close"
        tone="muted"
        label={t('notifications.hideBanner')}
        onPress={() => setBanner(undefined)}
      />
    </View>
  );
}
