export { UploadScreen as default } from '@/components/composer/upload-screen';
