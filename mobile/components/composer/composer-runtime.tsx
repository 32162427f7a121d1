import { usePathname } from 'expo-router';
import { useUploadRunner } from '@/hooks/composer/use-upload-runner';
import { useStopClipOnNavigation } from '@/hooks/sounds/use-stop-clip-on-navigation';
import { UploadPill } from './upload-pill';

export function ComposerRuntime() {
  useUploadRunner();
  useStopClipOnNavigation();
  return usePathname() === '/' ? <UploadPill /> : null;
}
