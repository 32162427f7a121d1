export { GroupScreen as default } from '@/components/groups/group-screen';
