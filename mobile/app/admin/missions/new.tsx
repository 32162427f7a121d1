export { MissionEditor as default } from '@/components/missions/mission-editor';
