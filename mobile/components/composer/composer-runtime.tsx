import { usePathname } from 'expo-router';
import { useUploadRunner } from '@/hooks/composer/use-upload-runner';
import { useStopClipOnNavigation } from '@/hooks/sounds/use-stop-clip-on-navigation';

const UPLOAD_STATUS_PATHS = ['/', '/posts/upload'];

export function ComposerRuntime() {
  useUploadRunner({ isStatusVisible: UPLOAD_STATUS_PATHS.includes(usePathname()) });
  useStopClipOnNavigation();
  return null;
}
