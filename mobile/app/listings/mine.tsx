export { MyListingsScreen as default } from '@/components/listings/my-listings-screen';
