export { EditEventScreen as default } from '@/components/events/event-editor-screens';
