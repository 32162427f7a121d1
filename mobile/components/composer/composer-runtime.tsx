import { useStopClipOnNavigation } from '@/hooks/sounds/use-stop-clip-on-navigation';

export function ComposerRuntime() {
  useStopClipOnNavigation();
  return null;
}
