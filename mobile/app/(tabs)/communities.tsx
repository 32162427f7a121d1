export { CommunitiesScreen as default } from '@/components/groups/communities-screen';
