import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { resources } from '@/locales';

export interface MenuEntry {
  name: keyof typeof resources.en.translation.common.menu;
  icon: IconName;
  path: string;
  value?: string;
}

export function MenuCards({ entries }: { entries: MenuEntry[] }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {entries.map(({ name, icon, path, value }) => (
        <Card key={name} className="py-1">
          <Row
            icon={icon}
            title={t(`common.menu.${name}.title`)}
            subtitle={t(`common.menu.${name}.subtitle`)}
            value={value}
            onPress={() => router.push(path)}
          />
        </Card>
      ))}
    </View>
  );
}
