import { Redirect } from 'expo-router';
import { AreaStack } from '@/components/app/root-navigator';
import { useAccount } from '@/hooks/common/use-account';

export default function AdminLayout() {
  return useAccount().role === 'moderator' ? <AreaStack /> : <Redirect href="/more" />;
}
