import { usePathname } from 'expo-router';
import { useUploadRunner } from '@/hooks/composer/use-upload-runner';
import { useStopClipOnNavigation } from '@/hooks/sounds/use-stop-clip-on-navigation';
import { UploadPill } from './upload-pill';

export function ComposerRuntime() {
  const pathname = usePathname();
  const isOnFeed = pathname === '/';
  useUploadRunner({ isStatusVisible: isOnFeed || pathname === '/posts/upload' });
  useStopClipOnNavigation();
  return isOnFeed ? <UploadPill /> : null;
}
