export { AddMembersScreen as default } from '@/components/chats/add-members-screen';
