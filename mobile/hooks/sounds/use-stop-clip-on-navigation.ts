import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { stopClip } from '@/lib/sounds/clip-player';

export function useStopClipOnNavigation(): void {
  const pathname = usePathname();
  useEffect(() => stopClip, [pathname]);
}
