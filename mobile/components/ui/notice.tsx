import type { ReactNode } from 'react';
import { View } from 'react-native';
import { translateError } from '@/lib/api/app-error';
import { Icon, type IconName, TONE_BACKGROUNDS } from './icon';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

const DEFAULT_ICONS = {
  accent: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'accent', icon, children }: NoticeProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-row p-3 ${TONE_BACKGROUNDS[tone]}`}
    >
      {!isLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />}
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text tone={tone} className="font-medium text-[13px] leading-[20px]">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Shows the translated reason of a failed action, or nothing when `error` is empty. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={translateError(error)} /> : null;
}
