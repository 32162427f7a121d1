export { AreaStack as default } from '@/components/app/root-navigator';
