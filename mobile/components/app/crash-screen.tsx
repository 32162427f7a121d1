import type { ErrorBoundaryProps } from 'expo-router';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/states';
import { getServices } from '@/lib/services';
import { HEROUI_CONFIG } from './app-providers';

/** Replaces the root layout, so it needs a provider of its own for its button. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => {
    getServices().reportError(error);
  }, [error]);

  return (
    <HeroUINativeProvider config={HEROUI_CONFIG}>
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon="bug-outline"
          tone="danger"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </HeroUINativeProvider>
  );
}
