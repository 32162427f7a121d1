export { BannedScreen as default } from '@/components/settings/banned-screen';
