import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/states';
import { getServices } from '@/lib/services';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => {
    getServices().reportError(error);
  }, [error]);

  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="bug-outline"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}
