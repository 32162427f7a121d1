import { onboardingSchema } from '@eloba/contract/people';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CityPicker } from '@/components/common/city-picker';
import { CountryPicker } from '@/components/common/country-picker';
import { Screen } from '@/components/common/screen';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Eyebrow } from '@/components/ui/eyebrow';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { usePreference } from '@/hooks/common/use-preference';
import { useAccountActions } from '@/hooks/settings/use-account-actions';
import { useUpdateAccountMutation } from '@/store/api/account-api';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';
import { OnboardingHeader } from './onboarding-header';

const STEPS = ['language', 'displayName', 'homeCityId', 'countryCode'] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = usePreference('language');
  const [updateAccount] = useUpdateAccountMutation();
  const { confirmSignOut } = useAccountActions();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const hasList = step === 'homeCityId' || step === 'countryCode';
  // On a small phone, the keyboard or large text leaves a list no room below the full heading.
  const hasSubtitle = !(useIsLargeText() && hasList);
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const listHeadingClasses = isKeyboardOpen ? 'hidden' : 'px-gutter pb-4 pt-2';

  const { form, control, submit, submitError, isSubmitting } = useDraftForm({
    schema: onboardingSchema,
    defaultValues: { language, displayName: '' },
    draft: { key: 'onboarding' },
    onSubmit: (values) => updateAccount(values).unwrap(),
  });
  const values = useWatch({ control });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (stepIndex > 0) setStepIndex(stepIndex - 1);
      return stepIndex > 0;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  async function completeStep() {
    if (isLastStep) await submit();
    else if (await form.trigger(step)) setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      isScrollable={!hasList}
      header={
        <OnboardingHeader
          stepNumber={stepIndex + 1}
          stepCount={STEPS.length}
          onBack={() => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : confirmSignOut())}
        />
      }
      footer={
        <>
          <ErrorNotice error={submitError} />
          <Button
            label={t(isLastStep ? 'auth.onboarding.finish' : 'common.continue')}
            isDisabled={hasList && !values[step]}
            isLoading={isSubmitting}
            onPress={completeStep}
          />
        </>
      }
    >
      <View className={`gap-1.5 ${hasList ? listHeadingClasses : ''}`}>
        <Eyebrow text={t(`auth.onboarding.${step}.name`)} />
        <Text role="heading" variant="display">
          {t(`auth.onboarding.${step}.title`)}
        </Text>
        {hasSubtitle && <Text tone="muted">{t(`auth.onboarding.${step}.subtitle`)}</Text>}
      </View>
      {step === 'language' &&
        LANGUAGE_OPTIONS.map(({ value, label }) => (
          <ChoiceCard
            key={value}
            title={label}
            icon="language-outline"
            isSelected={value === values.language}
            onPress={() => {
              form.setValue('language', value);
              dispatch(preferencesChanged({ language: value }));
            }}
          />
        ))}
      {step === 'displayName' && (
        <TextField
          control={control}
          name="displayName"
          label={t('auth.onboarding.displayName.label')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={completeStep}
        />
      )}
      {step === 'homeCityId' && (
        <CityPicker
          selectedId={values.homeCityId}
          onSelect={(city) => {
            Keyboard.dismiss();
            form.setValue('homeCityId', city.id);
            form.setValue('countryCode', city.countryCode);
          }}
        />
      )}
      {step === 'countryCode' && (
        <CountryPicker
          selectedCode={values.countryCode}
          onSelect={(code) => {
            Keyboard.dismiss();
            form.setValue('countryCode', code);
          }}
        />
      )}
    </Screen>
  );
}
