export { NewRequestScreen as default } from '@/components/help/new-request-screen';
