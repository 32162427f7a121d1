export function NotificationsRuntime() {
  return null;
}
