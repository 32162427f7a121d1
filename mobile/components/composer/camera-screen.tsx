import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/ui/states';
import { getServices } from '@/lib/services';
import { Viewfinder } from './viewfinder';

export function CameraScreen() {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isFocused = useIsFocused();

  // The member can grant the permission in the system's settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  // A covered screen stays mounted, and must not keep the camera running.
  if (!isFocused) return null;
  if (permission?.granted) {
    return (
      <ScopedTheme theme="dark">
        <Viewfinder />
      </ScopedTheme>
    );
  }
  return (
    <Screen title={t('composer.camera')} isScrollable>
      {permission && (
        <EmptyState
          icon="camera-outline"
          title={t('composer.cameraDenied')}
          message={t('errors.permission_denied')}
          action={{ label: t('common.openSettings'), onPress: getServices().openSettings }}
        />
      )}
    </Screen>
  );
}
