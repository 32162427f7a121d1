export { RatesAdminScreen as default } from '@/components/money/rates-admin-screen';
