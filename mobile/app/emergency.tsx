export { EmergencyScreen as default } from '@/components/missions/emergency-screen';
