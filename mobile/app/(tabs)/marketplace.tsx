export { MarketplaceScreen as default } from '@/components/listings/marketplace-screen';
