import type { Post } from '@eloba/contract/posts';
import type { SoundSummary } from '@eloba/contract/sounds';
import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { usePreference } from '@/hooks/common/use-preference';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import type { VideoSeek } from '@/hooks/posts/use-feed-playback';
import { useRoundedValue } from '@/hooks/posts/use-rounded-value';
import { getMediaSource } from '@/lib/api/http-client';
import { getAddedSound, getSoundPosition } from '@/lib/posts/post-media';
import { connectedEvent } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';

const BUFFERED_NEXT_POSTS = 2;
// Otherwise iOS deactivates the shared audio session after a pause, which silences a starting call.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

interface SoundPlayerProps {
  sound: SoundSummary;
  startSec: number;
  isActive: boolean;
  isPlaying: boolean;
  videoSeek?: VideoSeek;
}

function SoundPlayer({ sound, startSec, isActive, isPlaying, videoSeek }: SoundPlayerProps) {
  const { audioUrl, durationSec } = sound;
  const player = useAudioPlayer(getMediaSource(audioUrl), PLAYER_OPTIONS);
  const [phase, setPhase] = useState<'loading' | 'seeking' | 'ready'>('loading');
  const hasLoaded = phase !== 'loading';

  // The player's own loop would return to 0 instead of to `startSec`.
  useEventListener(player, 'playbackStatusUpdate', ({ isLoaded, didJustFinish }) => {
    if (didJustFinish || (isLoaded && !hasLoaded)) setPhase('seeking');
  });

  useEffect(() => {
    if (phase === 'ready' || (phase === 'loading' && !player.isLoaded)) return;
    player.seekTo(startSec, 0, 0).then(() => setPhase('ready'), getServices().reportError);
  }, [player, phase, startSec]);

  useEffect(() => {
    if (!isPlaying) player.pause();
    else if (phase === 'ready') player.play();
  }, [player, phase, isPlaying]);

  // Like its video, a sound follows the scrubber and rewinds when the post leaves the screen.
  useEffect(() => {
    const elapsedSec = isActive ? videoSeek?.positionSec : 0;
    if (!hasLoaded || elapsedSec === undefined) return;
    const positionSec = getSoundPosition(durationSec, startSec, elapsedSec);
    player.seekTo(positionSec, 0, 0).catch(getServices().reportError);
  }, [player, hasLoaded, isActive, videoSeek, durationSec, startSec]);

  useRealtimeEvent(connectedEvent, () => {
    if (!hasLoaded) player.replace(getMediaSource(audioUrl));
  });

  return null;
}

interface SoundPlayersProps {
  posts: Post[];
  activeIndex: number;
  /** Following this starts a sound as the finger lifts, before the pages have re-rendered. */
  targetIndex: SharedValue<number>;
  isAudible: boolean;
  /** The latest seek in the active post's video. */
  videoSeek?: VideoSeek;
}

/** Plays the active post's added sound, and keeps those of its neighbours buffered at their start. */
export function SoundPlayers({
  posts,
  activeIndex,
  targetIndex,
  isAudible,
  videoSeek,
}: SoundPlayersProps) {
  const isMuted = usePreference('isMuted');
  const isDataSaverOn = usePreference('isDataSaverOn');
  const destinationIndex = useRoundedValue(targetIndex, activeIndex);
  if (isMuted || (isDataSaverOn && !isAudible)) return null;

  const bufferedPosts = isDataSaverOn
    ? posts.slice(activeIndex, activeIndex + 1)
    : posts.slice(Math.max(0, activeIndex - 1), activeIndex + 1 + BUFFERED_NEXT_POSTS);
  return bufferedPosts.map((post) => {
    const sound = getAddedSound(post);
    const isActive = post === posts[destinationIndex];
    return (
      sound && (
        <SoundPlayer
          key={post.id}
          sound={sound}
          startSec={post.soundStartSec}
          isActive={isActive}
          isPlaying={isActive && isAudible}
          videoSeek={post === posts[activeIndex] ? videoSeek : undefined}
        />
      )
    );
  });
}
