import type { Post } from '@eloba/contract/posts';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';
import { usePreference } from '@/hooks/common/use-preference';
import { describePost, isAudiblePost } from '@/lib/posts/post-media';
import { FittedImage } from './media/fitted-image';
import { SlideDots, VideoProgress } from './media/media-progress';
import { PostVideo } from './media/post-video';
import { Slideshow } from './media/slideshow';
import { TapSurface } from './media/tap-surface';
import { ActionRail } from './overlay/action-rail';
import { PostAuthor } from './overlay/post-author';
import { PostCaption } from './overlay/post-caption';
import { Scrim } from './overlay/scrim';
import { SoundLine } from './overlay/sound-line';
import type { OpenPostSheet } from './sheets/post-sheets';

interface PostPageProps {
  post: Post;
  isActive: boolean;
  hasPlayer: boolean;
  isPaused: boolean;
  isPlaying: boolean;
  isAudible: boolean;
  onTogglePause(): void;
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
  const [isHeld, setIsHeld] = useState(false);
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);
  const slideProgress = useSharedValue(0);
  const positionSec = useSharedValue(0);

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
        onHoldChange={setIsHeld}
        onStep={props.onStep}
      >
        {isSlideshow && canDownload ? (
          <Slideshow
            photos={post.media}
            progress={slideProgress}
            isPlaying={isPlaying && !isHeld}
            isPreloading={isPlaying || (isActive && isPreloading)}
          />
        ) : (
          <FittedImage media={cover} url={canDownload ? coverUrl : undefined} />
        )}
        {isVideo && props.hasPlayer && (isPreloading || hasPlayed) && (
          <PostVideo
            media={cover}
            positionSec={positionSec}
            isActive={isActive}
            isPlaying={isPlaying && !isHeld}
            isMuted={!(props.isAudible && post.hasAudio)}
          />
        )}
      </TapSurface>
      <Scrim edge="bottom" />
      <View pointerEvents="box-none" className="flex-row items-end gap-2 pl-gutter pr-2.5">
        <View pointerEvents="box-none" className="flex-1 gap-1.5">
          <PostAuthor post={post} />
          {post.caption ? <PostCaption caption={post.caption} /> : null}
          {isAudiblePost(post) && <SoundLine sound={post.sound} />}
        </View>
        <ActionRail
          post={post}
          isPlaying={isPlaying}
          onOpenSheet={(name) => props.onOpenSheet({ name, postId: post.id })}
        />
      </View>
      <View
        className="pointer-events-none h-8 justify-center px-gutter"
        style={{ marginBottom: bottomInset }}
      >
        {isSlideshow && <SlideDots progress={slideProgress} total={post.media.length} />}
        {post.durationSec !== null && (
          <VideoProgress positionSec={positionSec} durationSec={post.durationSec} />
        )}
      </View>
    </View>
  );
});
