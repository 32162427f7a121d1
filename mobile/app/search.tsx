export { SearchScreen as default } from '@/components/people/search-screen';
