export { ThreadScreen as default } from '@/components/chats/thread-screen';
