import { CallsRuntime } from '@/components/calls/calls-runtime';
import { ChatsRuntime } from '@/components/chats/chats-runtime';
import { ComposerRuntime } from '@/components/composer/composer-runtime';
import { HelpRuntime } from '@/components/help/help-runtime';
import { NotificationsRuntime } from '@/components/notifications/notifications-runtime';
import { useAccountStage } from '@/hooks/auth/use-account-stage';

/** Mounts what each area runs on every screen: socket subscriptions, queues and overlays. */
export function MemberRuntime() {
  if (useAccountStage() !== 'member') return null;
  return (
    <>
      <ComposerRuntime />
      <ChatsRuntime />
      <HelpRuntime />
      <NotificationsRuntime />
      <CallsRuntime />
    </>
  );
}
