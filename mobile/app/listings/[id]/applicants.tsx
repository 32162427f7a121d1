export { ApplicantsScreen as default } from '@/components/listings/applicants-screen';
