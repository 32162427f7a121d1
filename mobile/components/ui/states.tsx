import { Skeleton } from 'heroui-native/skeleton';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRetryableError, toAppError, translateError } from '@/lib/api/app-error';
import { Button, type ButtonProps } from './button';
import { IconCircle, type IconName } from './icon';
import { Text, type Tone } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-gutter py-10">
      <IconCircle name={icon} size={72} tone={tone} />
      <Text variant="title" className="text-center text-[18px] leading-[24px]">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-[330px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-2" {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const { code } = toAppError(error);
  const isOffline = code === 'network_error';
  const retryAction: ButtonProps = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isRetryableError(error) ? 'common.loadFailed' : 'common.unavailable')}
      message={translateError(error)}
      action={code === 'not_found' ? undefined : retryAction}
    />
  );
}

export function LoadingState({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} animation="disable-all" className="h-[76px] rounded-card bg-tint" />
      ))}
    </View>
  );
}
