export { BlockedScreen as default } from '@/components/settings/blocked-screen';
