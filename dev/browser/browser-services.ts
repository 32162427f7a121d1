import { showToast } from '@/lib/toast';
import { connectSocket } from '@/lib/realtime/socket-connection';
import type { AppServices, KeyValueStorage, SharedFile } from '@/lib/services';
import { browserCallServices } from './call-services';
import { BrowserDateTimePicker } from './date-time-picker';
import { browserFileStore } from './file-store';
import { browserMapServices } from './map-services';
import { createBrowserPushService } from './push-service';

// sessionStorage survives a reload but belongs to one tab, so each tab is its own device.
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    ...browserCallServices,
    ...browserMapServices,
    apiUrl,
    storage: tabStorage,
    secureStorage: tabStorage,
    files: browserFileStore,
    push: createBrowserPushService(),
    connectRealtime: connectSocket,
    createMediaSource: (url, token) => ({ uri: `${url}?access_token=${token}` }),
    clearMediaCache: async () => {},
    DateTimePicker: BrowserDateTimePicker,
    openSettings: async () => showToast('A phone opens its settings here.'),
    shareText: async (text) => showToast(`A phone opens its share sheet with: ${text}`),
    shareFile: downloadFile,
    reportError: (error) => window.reportError(error),
  };
}
