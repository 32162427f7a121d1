import type { Post } from '@eloba/contract/posts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useIsScreenVisible } from '@/hooks/common/use-is-screen-visible';
import { usePreference } from '@/hooks/common/use-preference';
import {
  claimAudioFocus,
  getAudioFocusKind,
  subscribeToAudioFocus,
} from '@/lib/playback/audio-focus';
import { isAudiblePost, isPlayablePost } from '@/lib/posts/post-media';

const isFocusTaken = () => (getAudioFocusKind() ?? 'feed') !== 'feed';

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
  const isInterrupted = useSyncExternalStore(subscribeToAudioFocus, isFocusTaken);
  // On iOS, any state change of a video player takes the microphone from a call or a recording.
  const hasPlayers = useIsFocused() && !isInterrupted;

  const postId = activePost?.id;
  const [toggle, setToggle] = useState({ postId, isToggled: false });
  if (toggle.postId !== postId) setToggle({ postId, isToggled: false });
  const togglePause = useCallback(
    () => setToggle((state) => ({ ...state, isToggled: !state.isToggled })),
    [],
  );

  const isPlayable = activePost !== undefined && isPlayablePost(activePost);
  const isPaused = isPlayable && isDataSaverOn !== toggle.isToggled;
  const isPlaying = isPlayable && hasPlayers && isVisible && !isPaused;
  const isAudible = useFeedAudioFocus(isPlaying && !isMuted && isAudiblePost(activePost));

  return { hasPlayers, isPaused, isPlaying, isAudible, togglePause };
}
