import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { connectSocket } from '../realtime/socket-connection';
import type { AppServices, SharedFile } from '../services';
import { SHARED_FILES_DIRECTORY } from '../storage/account-storage';
import { deviceCallServices } from './call-services';
import { startCrashReporter } from './crash-reporter';
import { DeviceDateTimePicker } from './date-time-picker';
import { deviceFileStore } from './file-store';
import { deviceMapServices } from './map-services';
import { clearMediaCache, limitVideoCache } from './media-cache';

// A session can end while the phone is locked during a call, and a token must not enter a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.document, SHARED_FILES_DIRECTORY, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function createDeviceServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');
  const reportError = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  limitVideoCache().catch(reportError);

  return {
    ...deviceCallServices,
    ...deviceMapServices,
    apiUrl,
    storage: AsyncStorage,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: SecureStore.deleteItemAsync,
    },
    files: deviceFileStore,
    push: null,
    connectRealtime: connectSocket,
    createMediaSource: (uri, token) => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    clearMediaCache,
    DateTimePicker: DeviceDateTimePicker,
    openSettings,
    async shareText(message) {
      await Share.share({ message });
    },
    shareFile,
    reportError,
  };
}
