import type { VisualMedia } from '@eloba/contract/media';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { type Ref, useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { InlineVideo } from '@/components/playback/inline-video';
import { Badge } from '@/components/ui/badge';
import { Spinner } from '@/components/ui/spinner';
import { getMediaSource } from '@/lib/api/http-client';
import { getContentFit } from '@/lib/posts/post-media';

const RETRY_DELAY_MS = 5000;

export interface PostVideoHandle {
  seekTo(targetSec: number): void;
  /** Seeks only within the downloaded part, so that a drag does not start a request per frame. */
  previewFrame(targetSec: number): void;
}

interface PostVideoProps {
  ref: Ref<PostVideoHandle>;
  media: VisualMedia;
  /** The position in seconds. It outlives the player, so that playback resumes where it stopped. */
  positionSec: SharedValue<number>;
  isActive: boolean;
  isPlaying: boolean;
  isMuted: boolean;
}

function configurePlayer(player: VideoPlayer) {
  player.loop = true;
  player.muted = true;
  // Lets another app's music continue for as long as the player is muted.
  player.audioMixingMode = 'auto';
  // Bounds what a video costs in data when the member swipes past it.
  player.bufferOptions = { preferredForwardBufferDuration: 10 };
}

function applyPlaybackState(player: VideoPlayer, isPlaying: boolean, isMuted: boolean) {
  player.muted = isMuted;
  player.timeUpdateEventInterval = isPlaying ? 0.1 : 0;
  if (isPlaying) player.play();
  else player.pause();
}

function seekPlayer(player: VideoPlayer, positionSec: number) {
  if (player.currentTime !== positionSec) player.currentTime = positionSec;
}

function PlayerView({
  ref,
  media,
  positionSec,
  isActive,
  isPlaying,
  isMuted,
  onRetry,
}: PostVideoProps & { onRetry(): void }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(
    { ...getMediaSource(media.url), useCaching: true },
    configurePlayer,
  );
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEventListener(
    player,
    'timeUpdate',
    ({ currentTime }) => isPlaying && positionSec.set(currentTime),
  );

  useImperativeHandle(ref, () => ({
    seekTo: (targetSec) => seekPlayer(player, targetSec),
    previewFrame(targetSec) {
      if (targetSec <= player.bufferedPosition) seekPlayer(player, targetSec);
    },
  }));

  useEffect(() => {
    if (!isActive) positionSec.set(0);
    seekPlayer(player, isActive ? positionSec.get() : 0);
  }, [player, positionSec, isActive]);

  useEffect(() => applyPlaybackState(player, isPlaying, isMuted), [player, isPlaying, isMuted]);

  useEffect(() => {
    if (status !== 'error' || !isPlaying) return;
    const timer = setTimeout(onRetry, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, isPlaying, onRetry]);

  return (
    <View className="pointer-events-none absolute inset-0">
      <InlineVideo player={player} contentFit={getContentFit(media)} />
      {isPlaying && (
        <View className="absolute inset-x-16 top-1/3 flex-row justify-center">
          {status === 'loading' && <Spinner />}
          {status === 'error' && (
            <Badge tone="warning" icon="cloud-offline-outline" label={t('posts.videoFailed')} />
          )}
        </View>
      )}
    </View>
  );
}

/** A player that has failed stays failed, so a retry mounts a new one. */
export function PostVideo(props: PostVideoProps) {
  const [attemptCount, setAttemptCount] = useState(0);
  const handleRetry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return <PlayerView key={attemptCount} {...props} onRetry={handleRetry} />;
}
