export { SavedSoundsScreen as default } from '@/components/sounds/saved-sounds-screen';
