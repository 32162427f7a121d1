export { NewChatScreen as default } from '@/components/chats/new-chat-screen';
