export { NewListingScreen as default } from '@/components/listings/editor-screens';
