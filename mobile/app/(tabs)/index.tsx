export { FeedScreen as default } from '@/components/posts/feed-screen';
