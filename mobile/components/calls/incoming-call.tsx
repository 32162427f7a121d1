import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { hangUpCall, joinCall } from '@/lib/calls/call-commands';
import type { CallState } from '@/lib/calls/call-state';
import { CallIdentity } from './call-identity';

// Three labels share the screen's width.
const MAX_LABEL_FONT_SCALE = 1.25;

interface AnswerButtonProps {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress(): void;
}

function AnswerButton({ icon, label, tone, onPress }: AnswerButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} className="flex-1 items-center gap-2">
      <IconCircle name={icon} size={68} tone={tone} />
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IncomingCall({ call }: { call: CallState }) {
  const { t } = useTranslation();
  const isVideo = call.mode === 'video';
  return (
    <>
      <CallIdentity chat={call.chat}>
        <Text role="alert" variant="rowTitle" tone="accent" className="text-center">
          {t(`calls.incoming.${call.mode}`)}
        </Text>
        {call.chat.isGroup && (
          <Text tone="muted" className="text-center">
            {call.peers.map(({ user }) => user.displayName).join(', ')}
          </Text>
        )}
      </CallIdentity>
      <View className="flex-row px-gutter pb-12">
        <AnswerButton
          icon="close"
          label={t('calls.decline')}
          tone="onDanger"
          onPress={hangUpCall}
        />
        {isVideo && (
          <AnswerButton
            icon="call"
            label={t('calls.voiceOnly')}
            tone="accent"
            onPress={() => joinCall('voice')}
          />
        )}
        <AnswerButton
          icon={isVideo ? 'videocam' : 'call'}
          label={t('calls.accept')}
          tone="onAccent"
          onPress={() => joinCall(call.mode)}
        />
      </View>
    </>
  );
}
