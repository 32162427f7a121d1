import { VideoView, type VideoViewProps } from 'expo-video';

const FULL_SIZE = { width: '100%', height: '100%' } as const;

/** Fills its parent with a player's picture, without the system's controls. */
export function InlineVideo(props: Pick<VideoViewProps, 'player' | 'contentFit'>) {
  return (
    <VideoView
      {...props}
      style={FULL_SIZE}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores its parent's clipping and hides the views behind it.
      surfaceType="textureView"
      playsInline
    />
  );
}
