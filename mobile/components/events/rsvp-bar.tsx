import type { CommunityEvent } from '@eloba/contract/events';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, TONE_BACKGROUNDS } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast } from '@/lib/toast';
import { useSetRsvpMutation } from '@/store/api/events-api';

function RsvpStatus({ waitlistPosition: position }: Pick<CommunityEvent, 'waitlistPosition'>) {
  const { t } = useTranslation();
  const tone = position ? 'warning' : 'accent';
  return (
    <View
      role="status"
      aria-live="polite"
      className={`min-h-13 shrink grow flex-row items-center justify-center gap-1.5 rounded-full px-3 py-1 ${TONE_BACKGROUNDS[tone]}`}
    >
      <Icon name={position ? 'hourglass-outline' : 'checkmark-circle'} size={18} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {position ? t('events.waitlistPosition', { position }) : t('events.youAreGoing')}
      </Text>
    </View>
  );
}

export function RsvpBar({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [setRsvp, { isLoading }] = useSetRsvpMutation();
  const { rsvpState } = event;
  const isFull = event.goingCount === event.capacity;

  const submitRsvp = (isGoing: boolean) =>
    setRsvp({ eventId: event.id, isGoing }).unwrap().catch(showErrorToast);

  async function cancelRsvp() {
    // Not `isFull`: the event can have filled up since it was fetched.
    const isConfirmed =
      event.capacity === null ||
      (await requestConfirmation({
        title: t(rsvpState === 'going' ? 'events.releaseSeatTitle' : 'events.leaveWaitlistTitle'),
        message: t('events.rejoinWarning'),
        confirmLabel: t('events.notGoing'),
        isDestructive: true,
      }));
    if (isConfirmed) await submitRsvp(false);
  }

  return (
    <>
      {isFull && rsvpState !== 'going' && (
        <Text variant="caption" tone="muted" className="text-center">
          {t(rsvpState ? 'events.waitlistHint' : 'events.fullHint')}
        </Text>
      )}
      {rsvpState ? (
        <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
          <RsvpStatus waitlistPosition={event.waitlistPosition} />
          <Button
            variant="outline"
            className={isLargeText ? '' : 'max-w-[45%] px-4'}
            label={t('events.notGoing')}
            isLoading={isLoading}
            onPress={cancelRsvp}
          />
        </View>
      ) : (
        <Button
          icon="checkmark"
          label={t('events.going')}
          isLoading={isLoading}
          onPress={() => submitRsvp(true)}
        />
      )}
    </>
  );
}
