export { NotificationSettingsScreen as default } from '@/components/settings/notification-settings-screen';
