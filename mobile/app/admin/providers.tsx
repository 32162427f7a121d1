export { ProvidersAdminScreen as default } from '@/components/money/providers-admin-screen';
