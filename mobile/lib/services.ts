import type { ComponentType } from 'react';
import type { CallServices } from './calls/call-services';
import type { MapServices } from './help/map-services';
import type { PushService } from './notifications/push-service';
import type { RealtimeConnector } from './realtime/connection';
import type { FileStore } from './upload/file-store';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A wall-clock value without a zone: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Everything that needs the device. An entry hands these to `mountApp`. */
export interface AppServices extends CallServices, MapServices {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: Omit<KeyValueStorage, 'getAllKeys'>;
  files: FileStore;
  push: PushService | null;
  connectRealtime: RealtimeConnector;
  /** Returns a source from which an image, video or audio player fetches `url` with `token`. */
  createMediaSource(url: string, token: string): MediaSource;
  clearMediaCache(): Promise<void>;
  /** Shown while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  reportError(error: unknown): void;
}

let currentServices: AppServices | undefined;

export function setServices(services: AppServices): void {
  currentServices = services;
}

export function getServices(): AppServices {
  if (!currentServices) throw new Error('getServices() was called before mountApp(services).');
  return currentServices;
}
