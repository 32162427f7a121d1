export { AreaStack as default } from '@/components/app/root-navigator';

export const unstable_settings = { initialRouteName: 'sign-in' };
