export { CitiesScreen as default } from '@/components/groups/admin/cities-screen';
