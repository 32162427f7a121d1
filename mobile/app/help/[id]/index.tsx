export { RequestScreen as default } from '@/components/help/request-screen';
