import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScopedTheme } from 'uniwind';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Spinner } from '@/components/ui/spinner';
import { ErrorState } from '@/components/ui/states';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';
import { Scrim } from './overlay/scrim';

/** An edge-to-edge screen that is dark in both themes, with `header` floating over its content. */
export function PagerScreen({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-background">
        {children}
        <Scrim edge="top" />
        <View pointerEvents="box-none" className="absolute inset-x-0 gap-1 pt-2" style={{ top }}>
          {header}
          <OfflineBanner />
        </View>
      </View>
    </ScopedTheme>
  );
}

interface PagerPlaceholderProps {
  query: { error?: unknown; isFetching: boolean; refetch(): unknown };
  /** Shown instead of the query's loading or error state. */
  empty?: ReactNode;
}

export function PagerPlaceholder({ query, empty }: PagerPlaceholderProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasFailed = Boolean(query.error) && !query.isFetching;
  return (
    <View className="flex-1 pt-14" style={{ marginTop: top }}>
      <ScrollView contentContainerClassName="grow justify-center">
        <View style={{ paddingBottom: bottomInset }}>
          {empty ??
            (hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />)}
        </View>
      </ScrollView>
    </View>
  );
}
