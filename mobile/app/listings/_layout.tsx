import { AreaStack } from '@/components/app/root-navigator';
import { useListingUpdates } from '@/hooks/listings/use-listing-updates';

export default function ListingsLayout() {
  useListingUpdates();
  return <AreaStack />;
}
