import { useVideoPlayer, type VideoContentFit, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { View } from 'react-native';
import { InlineVideo } from '@/components/playback/inline-video';
import { useIsScreenVisible } from '@/hooks/common/use-is-screen-visible';
import { useLocalFileUri } from '@/hooks/common/use-local-file-uri';
import { useIsAudioFocusHeld } from '@/hooks/playback/use-is-audio-focus-held';
import type { LocalFile } from '@/lib/upload/file-store';

function configurePlayer(player: VideoPlayer) {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

function PreviewPlayer({ uri, contentFit }: { uri: string; contentFit: VideoContentFit }) {
  const player = useVideoPlayer(uri, configurePlayer);
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <InlineVideo player={player} contentFit={contentFit} />
    </View>
  );
}

/** Loops a picked video silently over its parent. */
export function VideoPreview(props: { file: LocalFile; contentFit: VideoContentFit }) {
  const uri = useLocalFileUri(props.file.path);
  const isVisible = useIsScreenVisible();
  // On iOS, every loop of a video resets the audio session, which cuts off the microphone.
  const isMicrophoneInUse = useIsAudioFocusHeld(['recording', 'call']);
  if (!uri || !isVisible || isMicrophoneInUse) return null;
  return <PreviewPlayer uri={uri} contentFit={props.contentFit} />;
}
