export { RulesScreen as default } from '@/components/settings/document-screens';
