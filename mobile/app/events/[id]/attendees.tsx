export { AttendeesScreen as default } from '@/components/events/attendees-screen';
