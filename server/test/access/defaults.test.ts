import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/platform/logger';
import { createDirectThread, sendMessage } from '../chats';
import { createEvent } from '../events';
import { createHelpRequest } from '../help';
import { createAudio, skipsFfmpegTests } from '../media-files';
import type { TestMember } from '../members';
import { createMembers, uploadCv } from '../people';
import { uploadProcessedMedia } from '../uploads';
import { useTestServer } from '../use-test-server';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = useTestServer({ services: { logger } });

it('starts with no provider fees', async () => {
  const member = await server.createMember();
  expect((await member.get('/providers')).items).toEqual([]);
});

it('logs no message text or coordinates', async () => {
  const member = await server.createMember();
  const threadId = await createDirectThread(member, await server.createMember());
  await sendMessage(member, threadId, 'Meet me at noon');
  await createHelpRequest(member, { lat: 52.51627, lng: 13.3777 });
  await vi.waitUntil(() => logLines.join().includes('/help-requests'));
  expect(logLines.join()).not.toMatch(/Meet me|52\.51627|13\.3777/);
});

describe('a block that races', () => {
  async function raceWithBlocks(blocker: TestMember, method: string, path: string) {
    const members = await createMembers(server, 10);
    await Promise.all(
      members.flatMap((member) => [
        member.request(method, path),
        blocker.put(`/users/${member.id}/block`),
      ]),
    );
  }

  it('an RSVP leaves no seat taken', async () => {
    const { organizer, path } = await createEvent(server);
    await raceWithBlocks(organizer, 'PUT', `${path}/rsvp`);
    expect((await organizer.get(path)).goingCount).toBe(0);
  });

  it('a help offer leaves no offer', async () => {
    const author = await server.createMember();
    const { path } = await createHelpRequest(author);
    await raceWithBlocks(author, 'POST', `${path}/offers`);
    expect((await author.get(path)).offerCount).toBe(0);
  });
});

describe('an uploaded file', () => {
  it.each(['<!doctype html><script>1</script>', '<svg xmlns="http://www.w3.org/2000/svg"/>'])(
    'is refused when it is the page %s',
    async (markup) => {
      const member = await server.createMember();
      const key = await uploadProcessedMedia(server, member, Buffer.from(markup));
      expect((await member.get(`/media/${key}/status`)).failureCode).toBe('media_unsupported');
    },
  );

  it('is served as a sandboxed download when it is a PDF', async () => {
    const member = await server.createMember();
    const { headers } = await member.request('GET', await uploadCv(server, member));
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it.skipIf(skipsFfmpegTests)('loses its audio tags (needs ffmpeg)', async () => {
    const member = await server.createMember();
    const audio = await createAudio({ options: '-metadata artist=PrivatePhone9' });
    const key = await uploadProcessedMedia(server, member, audio);
    expect(await member.get(`/files/${key}/audio.m4a`)).not.toContain('PrivatePhone9');
  });
});
