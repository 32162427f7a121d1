import { ApiError } from '../../platform/errors';

export const MAX_UNACKNOWLEDGED_MESSAGES = 500;

/** Runs each sender's tasks one at a time, so that pipelined messages keep their order. */
export function createSenderQueue() {
  const queues = new Map<string, { tail: Promise<unknown>; length: number }>();

  return function enqueueTask<Result>(senderId: string, task: () => Promise<Result>) {
    const queue = queues.get(senderId) ?? { tail: Promise.resolve(), length: 0 };
    if (queue.length >= MAX_UNACKNOWLEDGED_MESSAGES) {
      throw new ApiError('rate_limited', `${queue.length} messages await their acknowledgement.`);
    }
    const releaseSlot = () => {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(senderId);
    };
    const result = queue.tail.then(task);
    queue.tail = result.then(releaseSlot, releaseSlot);
    queue.length += 1;
    queues.set(senderId, queue);
    return result;
  };
}
