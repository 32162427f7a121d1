export { DirectoryAdminScreen as default } from '@/components/app/directory-admin-screen';
