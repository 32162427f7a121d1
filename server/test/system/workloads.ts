import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { createDirectThread, listMessages } from '../chats';
import { createEvent } from '../events';
import { listAllIds } from '../lists';
import { createPhoto } from '../media-files';
import type { TestMember } from '../members';
import { createMembers } from '../people';
import { createUpload, sendChunk, sendTusRequest } from '../uploads';
import { type Deployment, waitForLivePost } from './deployment';

const RETRY_DELAY_MS = 100;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const RETRYABLE_CODES = [undefined, 'internal_error', 'service_unavailable', 'conflict'];
const EVENT_CAPACITY = 2;

interface Workload {
  /** Resolves when the server has acknowledged one more write. */
  sendWrite(): Promise<void>;
  /** Asserts that the server holds each acknowledged write exactly once. */
  verifyWrites(): Promise<void>;
}

/** Like the app, repeats a request after a network or server failure, but not after a refusal. */
async function retryRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!RETRYABLE_CODES.includes((error as { code?: string }).code)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

export async function createChatWorkload(deployment: Deployment): Promise<Workload> {
  const sender = await deployment.createMember();
  const threadId = await createDirectThread(sender, await deployment.createMember());
  const acknowledgedIds: string[] = [];
  let socket = await sender.connect();
  return {
    async sendWrite() {
      const input = { clientId: randomUUID(), threadId, type: 'text', body: 'Salam' };
      await retryRequest(async () => {
        if (!socket.connected) socket = await sender.connect();
        const { message, error } = await socket
          .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
          .emitWithAck('message:send', input);
        if (error) throw error;
        acknowledgedIds.push(message.id);
      });
    },
    async verifyWrites() {
      expect(await listMessages(sender, threadId)).toMatchObject(
        acknowledgedIds.map((id, index) => ({ id, seq: index + 1 })),
      );
    },
  };
}

export async function createRsvpWorkload(deployment: Deployment): Promise<Workload> {
  const { path } = await createEvent(deployment, { capacity: EVENT_CAPACITY });
  const members = await createMembers(deployment, 4);
  let absentIndex = 0;
  return {
    async sendWrite() {
      absentIndex = (absentIndex + 1) % members.length;
      const requests = members.map((member, index) =>
        retryRequest(() => member[index === absentIndex ? 'delete' : 'put'](`${path}/rsvp`)),
      );
      await Promise.all(requests);
    },
    async verifyWrites() {
      const events = await Promise.all(members.map((member) => member.get(path)));
      const states = events.map(({ rsvpState }) => rsvpState);
      expect(states[absentIndex]).toBeNull();
      expect(states.filter(Boolean).sort()).toEqual(['going', 'going', 'waitlist']);
      expect(events[0]).toMatchObject({ goingCount: EVENT_CAPACITY, waitlistCount: 1 });
    },
  };
}

export async function getUploadOffset(member: TestMember, key: string): Promise<number> {
  const response = await sendTusRequest(member, 'HEAD', `/media/${key}`);
  if (!response.ok) throw new Error(`HEAD /media/${key}: ${response.status}`);
  return Number(response.headers.get('upload-offset'));
}

/** Sends `file` from the server's offset to `end`. Bytes before `start` are acknowledged. */
async function resumeUpload(
  member: TestMember,
  key: string,
  file: Buffer,
  { start = 0, end = file.length },
) {
  const offset = await getUploadOffset(member, key);
  expect.soft(offset).toBeGreaterThanOrEqual(start);
  if (offset === end) return;
  const response = await sendChunk(member, key, offset, file.subarray(offset, end));
  if (!response.ok) throw await response.json();
}

export async function createUploadWorkload(deployment: Deployment): Promise<Workload> {
  const author = await deployment.createMember();
  const photo = await createPhoto({ width: 36, height: 64 });
  const postIds: string[] = [];
  return {
    async sendWrite() {
      const key = await retryRequest(() => createUpload(author, photo.length));
      await retryRequest(() => resumeUpload(author, key, photo, { end: 100 }));
      await retryRequest(() => resumeUpload(author, key, photo, { start: 100 }));
      const input = { clientId: randomUUID(), mediaKeys: [key] };
      postIds.push((await retryRequest(() => author.post('/posts', input))).id);
    },
    async verifyWrites() {
      for (const postId of postIds) {
        const { media } = await waitForLivePost(author, postId);
        expect((await author.request('GET', media[0].url)).status).toBe(200);
      }
      const storedIds = await listAllIds(author, `/posts?authorId=${author.id}`);
      expect(storedIds.sort()).toEqual(postIds.sort());
    },
  };
}
