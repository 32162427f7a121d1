import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { setMinimized } from '@/lib/calls/call-controls';
import type { CallState } from '@/lib/calls/call-state';
import { CallStatusText } from './call-status-text';

// Below a screen's header, so that its buttons stay reachable.
const TOP_OFFSET = 68;

export function MinimizedCall({ call }: { call: CallState }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={t('calls.returnToCall')}
      onPress={() => setMinimized(false)}
      className="absolute right-0 flex-row items-center gap-2 rounded-l-full bg-accent pl-4 pr-3 shadow-floating"
      style={{ top: insets.top + TOP_OFFSET }}
    >
      <Icon name={call.cameraTrack ? 'videocam' : 'call'} size={18} tone="onAccent" />
      <CallStatusText call={call} variant="label" tone="onAccent" />
    </Touchable>
  );
}
