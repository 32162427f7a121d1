import { AppProviders } from '@/components/app/app-providers';
import { MemberRuntime } from '@/components/app/member-runtime';
import { RootNavigator } from '@/components/app/root-navigator';
import { useAppStartup } from '@/hooks/common/use-app-startup';

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';

export default function RootLayout() {
  if (!useAppStartup()) return null;
  return (
    <AppProviders overlay={<MemberRuntime />}>
      <RootNavigator />
    </AppProviders>
  );
}
