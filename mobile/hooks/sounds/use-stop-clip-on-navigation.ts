import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { stopClip } from '@/lib/playback/clip-player';

export function useStopClipOnNavigation(): void {
  const pathname = usePathname();
  useEffect(() => stopClip, [pathname]);
}
