import type { Post } from '@eloba/contract/posts';
import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { usePreference } from '@/hooks/common/use-preference';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { useNearestIndex } from '@/hooks/posts/use-nearest-index';
import { getMediaSource } from '@/lib/api/http-client';
import { getAddedSound } from '@/lib/posts/post-media';
import { connectedEvent } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';

const BUFFERED_NEXT_POSTS = 2;
// Otherwise iOS deactivates the shared audio session after a pause, which silences a starting call.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

function SoundPlayer({
  url,
  startSec,
  isPlaying,
}: {
  url: string;
  startSec: number;
  isPlaying: boolean;
}) {
  const player = useAudioPlayer(getMediaSource(url), PLAYER_OPTIONS);
  const [phase, setPhase] = useState<'loading' | 'seeking' | 'ready'>('loading');

  // The player's own loop would return to 0 instead of to `startSec`.
  useEventListener(player, 'playbackStatusUpdate', ({ isLoaded, didJustFinish }) => {
    if (didJustFinish || (isLoaded && phase === 'loading')) setPhase('seeking');
  });

  useEffect(() => {
    if (phase === 'ready' || (phase === 'loading' && !player.isLoaded)) return;
    player.seekTo(startSec, 0, 0).then(() => setPhase('ready'), getServices().reportError);
  }, [player, phase, startSec]);

  useEffect(() => {
    if (!isPlaying) player.pause();
    else if (phase === 'ready') player.play();
  }, [player, phase, isPlaying]);

  useRealtimeEvent(connectedEvent, () => {
    if (phase === 'loading') player.replace(getMediaSource(url));
  });

  return null;
}

interface SoundPlayersProps {
  posts: Post[];
  activeIndex: number;
  /** Following this starts a sound as the finger lifts, before the pages have re-rendered. */
  targetIndex: SharedValue<number>;
  isAudible: boolean;
}

/** Plays the active post's added sound, and keeps those of its neighbours buffered at their start. */
export function SoundPlayers({ posts, activeIndex, targetIndex, isAudible }: SoundPlayersProps) {
  const isMuted = usePreference('isMuted');
  const isDataSaverOn = usePreference('isDataSaverOn');
  const destinationIndex = useNearestIndex(targetIndex, activeIndex);
  if (isMuted || (isDataSaverOn && !isAudible)) return null;

  const bufferedPosts = isDataSaverOn
    ? posts.slice(activeIndex, activeIndex + 1)
    : posts.slice(Math.max(0, activeIndex - 1), activeIndex + 1 + BUFFERED_NEXT_POSTS);
  return bufferedPosts.map((post) => {
    const sound = getAddedSound(post);
    const isPlaying = isAudible && post === posts[destinationIndex];
    return (
      sound && (
        <SoundPlayer
          key={post.id}
          url={sound.audioUrl}
          startSec={post.soundStartSec}
          isPlaying={isPlaying}
        />
      )
    );
  });
}
