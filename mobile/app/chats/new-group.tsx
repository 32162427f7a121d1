export { NewGroupScreen as default } from '@/components/chats/new-group-screen';
