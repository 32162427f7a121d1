export { EventScreen as default } from '@/components/events/event-screen';
