import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Touchable } from '@/components/ui/touchable';
import { useAudioClip } from '@/hooks/sounds/use-audio-clip';
import { getClipState, stopClip } from '@/lib/playback/clip-player';

interface PreviewButtonProps {
  url: string | undefined;
  title: string;
  startSec?: number;
}

export function PreviewButton({ url, title, startSec = 0 }: PreviewButtonProps) {
  const { t } = useTranslation();
  const { isPlaying, isLoading, playFrom } = useAudioClip(url);
  const tone = isPlaying ? 'onAccent' : 'accent';

  // This button is the only way to stop its preview, so the preview must not outlive it.
  useEffect(() => {
    return () => {
      if (getClipState(url)) stopClip();
    };
  }, [url]);

  return (
    <Touchable
      aria-label={t(isPlaying ? 'sounds.stopPreview' : 'sounds.preview', { title })}
      onPress={() => (isPlaying ? stopClip() : playFrom(startSec))}
      className={`size-11 items-center justify-center rounded-full ${isPlaying ? 'bg-accent' : 'bg-tint'}`}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        <Icon name={isPlaying ? 'stop' : 'play'} tone={tone} />
      )}
    </Touchable>
  );
}
