export { MissionsAdminScreen as default } from '@/components/missions/missions-admin-screen';
