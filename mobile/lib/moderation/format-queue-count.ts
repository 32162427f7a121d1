import { MAX_QUEUE_COUNT } from '@eloba/contract/moderation';

/** The server stops counting at MAX_QUEUE_COUNT. */
export function formatQueueCount(count: number): string {
  return count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT - 1}+`;
}
