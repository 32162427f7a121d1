export { ListingScreen as default } from '@/components/listings/listing-screen';
