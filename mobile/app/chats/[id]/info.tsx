export { GroupInfoScreen as default } from '@/components/chats/group-info-screen';
