import type { Post } from '@eloba/contract/posts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useIsScreenVisible } from '@/hooks/common/use-is-screen-visible';
import { usePreference } from '@/hooks/common/use-preference';
import { useIsAudioFocusHeld } from '@/hooks/playback/use-is-audio-focus-held';
import { claimAudioFocus } from '@/lib/playback/audio-focus';
import { isAudiblePost, isPlayablePost } from '@/lib/posts/post-media';

/** An object, so that a second seek to the same position is also a change. */
export interface VideoSeek {
  positionSec: number;
}

/** Holds the audio focus while `isNeeded`, and returns true once the audio mode is set. */
function useFeedAudioFocus(isNeeded: boolean): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    let claim = isNeeded ? claimAudioFocus('feed') : null;
    void claim?.ready.then(() => claim && setIsReady(true));
    return () => {
      claim?.release();
      claim = null;
      setIsReady(false);
    };
  }, [isNeeded]);
  return isNeeded && isReady;
}

/** Decides whether the post on screen plays, and whether it is audible. */
export function useFeedPlayback(activePost: Post | undefined) {
  const isMuted = usePreference('isMuted');
  const isDataSaverOn = usePreference('isDataSaverOn');
  const isVisible = useIsScreenVisible();
  const isInterrupted = useIsAudioFocusHeld(['playback', 'recording', 'call']);
  // On iOS, any state change of a video player takes the microphone from a call or a recording.
  const hasPlayers = useIsFocused() && !isInterrupted;

  const [isToggled, setIsToggled] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [videoSeek, setVideoSeek] = useState<VideoSeek>();
  const togglePause = useCallback(() => setIsToggled((wasToggled) => !wasToggled), []);

  const [postId, setPostId] = useState(activePost?.id);
  if (postId !== activePost?.id) {
    setPostId(activePost?.id);
    setIsToggled(false);
    setIsHeld(false);
    setVideoSeek(undefined);
  }

  const isPlayable = activePost !== undefined && isPlayablePost(activePost);
  const isPaused = isPlayable && isDataSaverOn !== isToggled;
  const isPlaying = isPlayable && hasPlayers && isVisible && !isPaused && !isHeld;
  const isAudible = useFeedAudioFocus(isPlaying && !isMuted && isAudiblePost(activePost));

  return {
    hasPlayers,
    isPaused,
    isPlaying,
    isAudible,
    videoSeek,
    togglePause,
    setIsHeld,
    setVideoSeek,
  };
}
