export { MoreScreen as default } from '@/components/app/more-screen';
