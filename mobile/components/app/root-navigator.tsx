import { Stack } from 'expo-router';
import { useAccountStage } from '@/hooks/auth/use-account-stage';
import { useDeferredLink } from '@/hooks/auth/use-deferred-link';

const MEMBER_ROUTES = [
  '(tabs)',
  'posts',
  'sounds',
  'people',
  'search',
  'notifications',
  'settings',
  'chats',
  'groups',
  'events',
  'listings',
  'money',
  'help',
  'admin',
];

// By default iOS 26 swipes back from anywhere, which competes with sliders and slideshows.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A route that is not listed here, such as the emergency card, is open to everyone. */
export function RootNavigator() {
  const stage = useAccountStage();
  useDeferredLink(stage === 'member');
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={stage === 'member'}>
        {MEMBER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'banned'}>
        <Stack.Screen name="banned" />
      </Stack.Protected>
    </Stack>
  );
}

/** The layout of an area's directory. Screens draw their own headers. */
export function AreaStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
