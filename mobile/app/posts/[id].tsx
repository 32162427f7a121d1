export { PostScreen as default } from '@/components/posts/post-screen';
