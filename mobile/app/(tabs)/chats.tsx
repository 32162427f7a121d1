export { ChatsScreen as default } from '@/components/chats/chats-screen';
