export { ComposerScreen as default } from '@/components/composer/composer-screen';
