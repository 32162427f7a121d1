import type { ReportedMedia } from '@eloba/contract/moderation';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteImage } from '@/components/ui/image';
import { useAudioFocus } from '@/hooks/playback/use-audio-focus';
import { getMediaSource } from '@/lib/api/http-client';

const VIDEO_STYLE = { flex: 1, width: '100%', minHeight: 0 } as const;

function ReportedVideo({ url }: { url: string }) {
  const player = useVideoPlayer(getMediaSource(url));
  const { claimFocus, releaseFocus } = useAudioFocus('playback', () => player.pause());

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying) void claimFocus();
    else releaseFocus();
  });
  useEffect(() => {
    player.play();
  }, [player]);

  return <VideoView player={player} nativeControls contentFit="contain" style={VIDEO_STYLE} />;
}

export function MediaViewer({ media }: { media: ReportedMedia }) {
  const { t } = useTranslation();
  if (media.kind === 'video') return <ReportedVideo url={media.url} />;
  return (
    <RemoteImage
      accessible
      accessibilityLabel={t('moderation.reportedFile')}
      url={media.url}
      // A private file must not stay on the moderator's phone.
      cachePolicy="memory"
      contentFit="contain"
      className="flex-1"
    />
  );
}
