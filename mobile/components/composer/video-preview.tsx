import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoContentFit, VideoView } from 'expo-video';
import { View } from 'react-native';
import { useLocalFileUri } from '@/hooks/common/use-local-file-uri';
import type { LocalFile } from '@/lib/upload/file-store';

const FULL_SIZE = { width: '100%', height: '100%' } as const;

/** Loops a picked video silently over its parent. */
export function VideoPreview({
  file,
  contentFit,
}: {
  file: LocalFile;
  contentFit: VideoContentFit;
}) {
  const player = useVideoPlayer(useLocalFileUri(file.path) ?? null, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') player.play();
  });
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <VideoView
        player={player}
        contentFit={contentFit}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android does not clip a surface view to rounded corners.
        surfaceType="textureView"
        style={FULL_SIZE}
      />
    </View>
  );
}
