import type { PostFilter } from '@eloba/contract/posts';
import { router } from 'expo-router';

export function openTag(tag: string): void {
  router.push({ pathname: '/posts/tags/[tag]', params: { tag } });
}

/** Opens a post in a pager that continues through the other posts of `filter`. */
export function openPost(id: string, { saved, ...filter }: PostFilter): void {
  router.push({
    pathname: '/posts/[id]',
    params: { id, ...filter, ...(saved && { saved: 'true' }) },
  });
}
