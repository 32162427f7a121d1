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

const HEADER_MARGIN = 8;

interface PagerScreenProps {
  header: ReactNode;
  /** Sits below the header's scrim, so it needs a background of its own. */
  subheader?: ReactNode;
  /** A pager fills the screen behind the header; a placeholder takes the space below it. */
  children: ReactNode;
}

/** An edge-to-edge screen that is dark in both themes. */
export function PagerScreen({ header, subheader, children }: PagerScreenProps) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-background">
        <View pointerEvents="box-none" className="z-10 gap-1">
          <View pointerEvents="box-none" style={{ paddingTop: top + HEADER_MARGIN }}>
            <Scrim edge="top" />
            {header}
          </View>
          {subheader}
          <OfflineBanner />
        </View>
        {children}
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
  const bottomInset = useBottomInset();
  const hasFailed = Boolean(query.error) && !query.isFetching;
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View style={{ paddingBottom: bottomInset }}>
        {empty ??
          (hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Spinner />)}
      </View>
    </ScrollView>
  );
}
