export { LicensedSoundsScreen as default } from '@/components/sounds/licensed-sounds-screen';
