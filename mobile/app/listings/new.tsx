export { NewListingScreen as default } from '@/components/listings/listing-editor-screens';
