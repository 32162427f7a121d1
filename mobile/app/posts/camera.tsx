export { CameraScreen as default } from '@/components/composer/camera-screen';
