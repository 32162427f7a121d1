import type { Post } from '@eloba/contract/posts';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';
import { usePreference } from '@/hooks/common/use-preference';
import type { VideoSeek } from '@/hooks/posts/use-feed-playback';
import { describePost, isAudiblePost } from '@/lib/posts/post-media';
import { FittedImage } from './media/fitted-image';
import { PostVideo, type PostVideoHandle } from './media/post-video';
import { Slideshow } from './media/slideshow';
import { TapSurface } from './media/tap-surface';
import { ActionRail } from './overlay/action-rail';
import { PostAuthor } from './overlay/post-author';
import { PostCaption } from './overlay/post-caption';
import { Scrim } from './overlay/scrim';
import { SlideDots } from './overlay/slide-dots';
import { SoundLine } from './overlay/sound-line';
import { VideoScrubber } from './overlay/video-scrubber';
import type { OpenPostSheet } from './sheets/post-sheets';

// Every post reserves the row of the dots and the scrubber, so that the rail never moves.
const PROGRESS_ROW_HEIGHT = 44;

interface PostPageProps {
  post: Post;
  isActive: boolean;
  hasPlayer: boolean;
  isPaused: boolean;
  isPlaying: boolean;
  isAudible: boolean;
  onTogglePause(): void;
  onHoldChange(isHeld: boolean): void;
  onSeek(seek: VideoSeek): void;
  onStep(direction: 'next' | 'prev'): void;
  onOpenSheet(sheet: OpenPostSheet): void;
}

export const PostPage = memo(function PostPage({
  post,
  isActive,
  isPaused,
  isPlaying,
  ...props
}: PostPageProps) {
  const bottomInset = useBottomInset();
  const isPreloading = !usePreference('isDataSaverOn');
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);
  const slideProgress = useSharedValue(0);
  const positionSec = useSharedValue(0);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const videoRef = useRef<PostVideoHandle>(null);

  function previewPosition(targetSec: number) {
    setIsScrubbing(true);
    props.onHoldChange(true);
    positionSec.set(targetSec);
    videoRef.current?.previewFrame(targetSec);
  }

  function seekVideo(targetSec: number) {
    positionSec.set(targetSec);
    videoRef.current?.seekTo(targetSec);
    props.onSeek({ positionSec: targetSec });
    props.onHoldChange(false);
    setIsScrubbing(false);
  }

  const [cover] = post.media;
  if (!cover) return null;
  const isVideo = post.kind === 'video';
  const isSlideshow = post.media.length > 1;
  const canDownload = isActive || isPreloading;
  const coverUrl = isVideo ? cover.thumbnailUrl : cover.url;

  return (
    <View
      role="article"
      aria-label={describePost(post)}
      className="flex-1 select-none justify-end overflow-hidden bg-black"
    >
      <TapSurface
        post={post}
        isPaused={isPaused}
        onTap={props.onTogglePause}
        onHoldChange={props.onHoldChange}
        onStep={props.onStep}
      >
        {isSlideshow && canDownload ? (
          <Slideshow
            photos={post.media}
            progress={slideProgress}
            isPlaying={isPlaying}
            isPreloading={isPlaying || (isActive && isPreloading)}
          />
        ) : (
          <FittedImage media={cover} url={canDownload ? coverUrl : undefined} />
        )}
        {isVideo && props.hasPlayer && (isPreloading || hasPlayed) && (
          <PostVideo
            ref={videoRef}
            media={cover}
            positionSec={positionSec}
            isActive={isActive}
            isPlaying={isPlaying}
            isMuted={!(props.isAudible && post.hasAudio)}
          />
        )}
      </TapSurface>
      <View pointerEvents="box-none" style={{ paddingBottom: bottomInset + PROGRESS_ROW_HEIGHT }}>
        <Scrim edge="bottom" />
        <View
          pointerEvents="box-none"
          className={`gap-1 pl-gutter pr-[66px] ${isScrubbing ? 'opacity-0' : ''}`}
        >
          <PostAuthor post={post} />
          {post.caption ? <PostCaption caption={post.caption} /> : null}
          {isAudiblePost(post) && <SoundLine sound={post.sound} />}
        </View>
      </View>
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ bottom: bottomInset }}>
        <ActionRail
          post={post}
          isPlaying={isPlaying}
          onOpenSheet={(name) => props.onOpenSheet({ name, postId: post.id })}
        />
        <View
          pointerEvents="box-none"
          className="justify-center px-gutter"
          style={{ height: PROGRESS_ROW_HEIGHT }}
        >
          {isSlideshow && <SlideDots progress={slideProgress} total={post.media.length} />}
          {post.durationSec !== null && (
            <VideoScrubber
              positionSec={positionSec}
              durationSec={post.durationSec}
              isDragging={isScrubbing}
              onDrag={previewPosition}
              onSeek={seekVideo}
            />
          )}
        </View>
      </View>
    </View>
  );
});
