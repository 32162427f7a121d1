import { router, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { ABOVE_TAB_BAR_OFFSET } from '@/constants/layout';

/** Floats above the tab bar, so that a member who reopens the app does not assume help is coming. */
export function UnsentReminder() {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR_OFFSET;
  if (useSegments()[0] !== '(tabs)') return null;
  return (
    <View className="absolute left-5 max-w-[75%]" style={{ bottom }}>
      <Button
        variant="danger"
        isCompact
        icon="warning"
        label={t('help.unsent.reminder')}
        onPress={() => router.push('/help')}
      />
    </View>
  );
}
