export { EditProfileScreen as default } from '@/components/people/edit-profile-screen';
