import { useAppSelector } from '@/store/hooks';
import { type PostDraft, selectPostDraft } from '@/store/slices/post-draft';

export function useDraftValue<Name extends keyof PostDraft>(name: Name): PostDraft[Name] {
  return useAppSelector((state) => selectPostDraft(state)[name]);
}
