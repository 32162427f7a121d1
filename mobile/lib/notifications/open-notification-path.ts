import { router } from 'expo-router';

// The router would hand any other address to the browser or to another app.
const APP_PATH_PATTERN = /^\/(?![/\\])/;

export function openNotificationPath(path: string): void {
  if (APP_PATH_PATTERN.test(path)) router.push(path);
}
