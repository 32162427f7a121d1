export { SoundDetailScreen as default } from '@/components/sounds/sound-detail-screen';
