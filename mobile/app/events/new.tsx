export { NewEventScreen as default } from '@/components/events/event-editor-screens';
