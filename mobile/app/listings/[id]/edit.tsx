export { EditListingScreen as default } from '@/components/listings/editor-screens';
