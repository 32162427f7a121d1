import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { setCamera, setMinimized } from '@/lib/calls/call-controls';
import type { CallState } from '@/lib/calls/call-state';
import { CallControlBar } from './call-control-bar';
import { CallIdentity } from './call-identity';
import { CallStatusText } from './call-status-text';
import { ParticipantGrid } from './participant-grid';

export function ActiveCall({ call }: { call: CallState }) {
  const { t } = useTranslation();
  const { chat, peers, cameraTrack } = call;
  const hasGrid = cameraTrack !== null || peers.some((peer) => chat.isGroup || peer.isCameraOn);
  return (
    <>
      <View className="min-h-[62px] flex-row items-center gap-2 px-gutter py-2">
        <IconButton
          icon="chevron-down"
          label={t('calls.minimize')}
          isDisabled={call.phase.name !== 'joined'}
          onPress={() => setMinimized(true)}
        />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            {hasGrid ? chat.title : t(`calls.mode.${call.mode}`)}
          </Text>
          {hasGrid && <CallStatusText call={call} variant="caption" tone="accent" />}
        </View>
        {cameraTrack && (
          <IconButton
            icon="camera-reverse-outline"
            label={t('calls.flipCamera')}
            onPress={() => setCamera({ isOn: true, isFrontCamera: !call.isFrontCamera })}
          />
        )}
      </View>
      {hasGrid ? (
        <ParticipantGrid call={call} />
      ) : (
        <CallIdentity chat={chat}>
          <CallStatusText call={call} variant="rowTitle" tone="accent" />
          <Text tone="muted" className="min-h-[21px] text-center">
            {peers[0]?.isMuted && t('calls.peerMuted')}
          </Text>
        </CallIdentity>
      )}
      <CallControlBar call={call} />
    </>
  );
}
