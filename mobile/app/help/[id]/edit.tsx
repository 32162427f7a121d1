export { EditRequestScreen as default } from '@/components/help/edit-request-screen';
