import type { Post } from '@eloba/contract/posts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePostReactions } from '@/hooks/posts/use-post-reactions';
import { formatCount } from '@/lib/posts/format-count';
import type { PostSheetName } from '../sheets/post-sheets';
import { SoundDisc } from './sound-disc';

interface RailButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  count?: number;
  onPress(): void;
}

// The dark pill keeps the icon and count readable on a white photo.
function RailButton({ icon, label, tone = 'onMedia', count, onPress }: RailButtonProps) {
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}: ${count}`}
      onPress={() => onPress()}
      className={`w-11 items-center justify-center rounded-full bg-black/55 ${count === undefined ? 'h-11' : 'h-14'}`}
    >
      <Icon name={icon} size={25} tone={tone} />
      {count !== undefined && (
        <Text
          variant="caption"
          tone="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="font-semibold"
        >
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

interface ActionRailProps {
  post: Post;
  isPlaying: boolean;
  onOpenSheet(name: PostSheetName): void;
}

/** Every slot has a fixed size, so that no button moves from one post to the next. */
export function ActionRail({ post, isPlaying, onOpenSheet }: ActionRailProps) {
  const { t } = useTranslation();
  const { isLiked, isSaved, likeCount, toggleLike, toggleSave } = usePostReactions(post);
  return (
    <View className="mr-2.5 items-center gap-2 self-end">
      <IconButton
        icon="ellipsis-horizontal"
        tone="onMedia"
        size={32}
        label={t('common.moreActions')}
        onPress={() => onOpenSheet('actions')}
      />
      <RailButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'danger' : 'onMedia'}
        label={t(isLiked ? 'posts.unlike' : 'posts.like')}
        count={likeCount}
        onPress={toggleLike}
      />
      <RailButton
        icon="chatbubble-outline"
        label={t('posts.comments.title')}
        count={post.commentCount}
        onPress={() => onOpenSheet('comments')}
      />
      <RailButton
        icon="arrow-redo-outline"
        label={t('common.share')}
        onPress={() => onOpenSheet('share')}
      />
      <RailButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        tone={isSaved ? 'warning' : 'onMedia'}
        label={t(isSaved ? 'posts.unsave' : 'posts.save')}
        onPress={toggleSave}
      />
      <View className="size-12">
        {post.sound && <SoundDisc sound={post.sound} isSpinning={isPlaying} />}
      </View>
    </View>
  );
}
