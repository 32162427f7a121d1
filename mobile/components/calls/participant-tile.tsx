import type { UserSummary } from '@eloba/contract/people';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { LinkState } from '@/lib/calls/call-state';
import { getServices } from '@/lib/services';

// Larger labels would cover the video.
const MAX_LABEL_FONT_SCALE = 1.4;

export interface ParticipantTileProps extends LinkState {
  user: UserSummary;
  label: string;
  isMuted: boolean;
  isMirrored?: boolean;
  /** A small tile that floats above another one. */
  isOverlay?: boolean;
}

export function ParticipantTile(props: ParticipantTileProps) {
  const { user, label, status, videoTrack, isMuted, isMirrored = false, isOverlay = false } = props;
  const { t } = useTranslation();
  const { VideoView } = getServices().webRtc;
  const statusLabel = status === 'connected' ? null : t(`calls.status.${status}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[label, isMuted && t('calls.muted'), statusLabel].filter(Boolean).join(', ')}
      className="flex-1 items-center justify-center gap-2 overflow-hidden rounded-card border border-field-border bg-surface-secondary"
    >
      {videoTrack ? (
        <VideoView track={videoTrack} isMirrored={isMirrored} isOverlay={isOverlay} />
      ) : (
        <Avatar name={user.displayName} url={user.avatarUrl} size={isOverlay ? 52 : 80} />
      )}
      {statusLabel && (
        <View className="rounded-full bg-black/70 px-2.5 py-1">
          <Text variant="caption" tone="onMedia" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {statusLabel}
          </Text>
        </View>
      )}
      <View className="absolute inset-x-2 bottom-2 flex-row">
        <View className="shrink flex-row items-center gap-1 rounded-full bg-black/70 px-2.5 py-1">
          {isMuted && <Icon name="mic-off" size={14} tone="warning" />}
          <Text
            variant="caption"
            tone="onMedia"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}
