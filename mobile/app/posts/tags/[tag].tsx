export { TagScreen as default } from '@/components/posts/tag-screen';
