import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackButton } from '@/components/ui/header';
import { Logo } from '@/components/ui/logo';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface OnboardingHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack(): void;
}

export function OnboardingHeader({ stepNumber, stepCount, onBack }: OnboardingHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 px-gutter pb-4 pt-2">
      <View className="flex-row items-center justify-between">
        <BackButton onPress={onBack} />
        <Logo size={42} />
        <Text variant="label" tone="accent" className="min-w-11 text-right">
          {stepNumber}/{stepCount}
        </Text>
      </View>
      <ProgressBar
        fraction={stepNumber / stepCount}
        label={t('auth.onboarding.progress', { stepNumber, stepCount })}
      />
    </View>
  );
}
