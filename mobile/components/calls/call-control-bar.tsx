import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { TAB_BAR_BOTTOM_MARGIN, TAB_BAR_HEIGHT } from '@/constants/layout';
import { hangUpCall } from '@/lib/calls/call-commands';
import { setCamera, setMuted, setSpeakerOn } from '@/lib/calls/call-controls';
import type { CallState } from '@/lib/calls/call-state';

const CONTROL_SIZE = 54;

interface CallSwitchProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
}

function CallSwitch({ icon, label, isOn, isDisabled, onChange }: CallSwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <IconCircle name={icon} size={CONTROL_SIZE} tone={isOn ? 'onAccent' : 'muted'} />
    </Touchable>
  );
}

export function CallControlBar({ call }: { call: CallState }) {
  const { t } = useTranslation();
  const { isMuted, isSpeakerOn, isFrontCamera } = call;
  const isCameraOn = call.cameraTrack !== null;
  const isDisabled = call.phase.name !== 'joined';
  return (
    <View
      className="mx-5 flex-row items-center justify-evenly rounded-full border border-border bg-surface"
      style={{ height: TAB_BAR_HEIGHT, marginVertical: TAB_BAR_BOTTOM_MARGIN }}
    >
      <CallSwitch
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t('calls.mute')}
        isOn={isMuted}
        isDisabled={isDisabled}
        onChange={setMuted}
      />
      <CallSwitch
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t('calls.camera')}
        isOn={isCameraOn}
        isDisabled={isDisabled}
        onChange={(isOn) => setCamera({ isOn, isFrontCamera })}
      />
      <CallSwitch
        icon={isSpeakerOn ? 'volume-high' : 'volume-low'}
        label={t('calls.speaker')}
        isOn={isSpeakerOn}
        isDisabled={isDisabled}
        onChange={setSpeakerOn}
      />
      <Touchable aria-label={t('calls.end')} onPress={hangUpCall}>
        <View style={{ transform: [{ rotate: '135deg' }] }}>
          <IconCircle name="call" size={CONTROL_SIZE} tone="onDanger" />
        </View>
      </Touchable>
    </View>
  );
}
