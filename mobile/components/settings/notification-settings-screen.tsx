import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@eloba/contract/notifications';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { CATEGORY_ICONS } from '@/components/notifications/category-icons';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useAccountSettings } from '@/hooks/settings/use-account-settings';
import { getServices } from '@/lib/services';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useAccountSettings();

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    const others = settings.mutedCategories.filter((other) => other !== category);
    return changeSettings({ mutedCategories: isEnabled ? others : [...others, category] });
  }

  return (
    <Screen title={t('settings.notifications.title')} isScrollable>
      {!getServices().push && (
        <Notice tone="warning" message={t('settings.notifications.onlyWhileOpen')} />
      )}
      <Section title={t('settings.notifications.heading')}>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`settings.notifications.${category}.title`)}
            subtitle={t(`settings.notifications.${category}.subtitle`)}
            isOn={!settings.mutedCategories.includes(category)}
            onChange={(isOn) => setCategoryEnabled(category, isOn)}
          />
        ))}
      </Section>
      <Text variant="caption" tone="muted">
        {t('settings.notifications.hint')}
      </Text>
    </Screen>
  );
}
