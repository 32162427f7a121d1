export { EditMissionScreen as default } from '@/components/missions/edit-mission-screen';
