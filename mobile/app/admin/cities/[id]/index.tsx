export { CityScreen as default } from '@/components/groups/admin/city-screen';
