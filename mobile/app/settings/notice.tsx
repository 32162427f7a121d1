export { PrivacyNoticeScreen as default } from '@/components/settings/document-screens';
