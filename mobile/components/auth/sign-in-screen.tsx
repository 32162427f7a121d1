import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '@/components/common/screen';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Logo } from '@/components/ui/logo';
import { ErrorNotice } from '@/components/ui/notice';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Text } from '@/components/ui/text';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { usePreference } from '@/hooks/common/use-preference';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { addressFormSchema } from '@/schema/sign-in.schema';
import { useGetSignInMethodsQuery, useRequestCodeMutation } from '@/store/api/auth-api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

const MIN_TALL_WINDOW_HEIGHT = 780;

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = usePreference('language');
  const endReason = useAppSelector((state) => state.session.endReason);
  const acceptsPhone = useGetSignInMethodsQuery().data?.phone;
  const isWindowTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const [requestCode] = useRequestCodeMutation();
  // Directly above the keyboard, the footer would be mistaken for the form's button.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);

  const { control, submit, submitError, isSubmitting } = useZodForm(
    addressFormSchema,
    { address: '' },
    async (values) => {
      const { address } = await requestCode({ ...values, language }).unwrap();
      router.push({ pathname: '/code', params: { address } });
    },
  );

  const emergencyButton = (
    <Button
      isCompact
      variant="dangerOutline"
      icon="medkit-outline"
      label={t('common.menu.emergency.title')}
      onPress={() => router.push('/emergency')}
    />
  );
  return (
    <Screen isScrollable footer={!isKeyboardOpen && emergencyButton}>
      <View className={`items-center ${isWindowTall ? 'gap-3 pb-2 pt-8' : 'gap-2 pt-1'}`}>
        <View className="flex-row items-center gap-1.5 rounded-full bg-tint py-2 pl-3 pr-5">
          <Logo size={32} />
          <Text variant="title" tone="accent">
            Eloba
          </Text>
        </View>
        <Text role="heading" variant="display" className="text-center">
          {t('auth.headline')}
        </Text>
        <Text tone="muted" className="max-w-[330px] text-center">
          {t('auth.subtitle')}
        </Text>
      </View>
      <PillSwitch
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => dispatch(preferencesChanged({ language: value }))}
      />
      <Card className="gap-4 rounded-[28px] p-[18px]">
        <Text role="heading" variant="title">
          {t('auth.signIn')}
        </Text>
        <TextField
          control={control}
          name="address"
          label={t(acceptsPhone ? 'auth.mailOrPhone' : 'auth.mail')}
          hint={t('auth.addressHint')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={submitError ?? endReason} />
        <Button
          label={t(submitError ? 'common.retry' : 'auth.sendCode')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </Card>
    </Screen>
  );
}
