export { EditListingScreen as default } from '@/components/listings/listing-editor-screens';
