export { EditCityScreen as default } from '@/components/groups/admin/city-editor-screens';
