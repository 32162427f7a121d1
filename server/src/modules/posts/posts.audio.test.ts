import { beforeAll, describe, expect, it } from 'vitest';
import type { Post } from '@eloba/contract/posts';
import { createVideo, skipsFfmpegTests } from '../../../test/media-files';
import { publishPost } from '../../../test/posts';
import { publishSound } from '../../../test/sounds';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

describe.skipIf(skipsFfmpegTests)('a video with an added sound (needs ffmpeg)', () => {
  let post: Post;

  beforeAll(async () => {
    const author = await server.createMember();
    const { id: soundId } = await publishSound(server, author);
    post = await publishPost(server, author, { files: [await createVideo()], soundId });
  });

  it('is served with its video track only', async () => {
    const file: string = await server.anonymous.get(`/files/${post.mediaKeys[0]}/video.mp4`);
    expect(file.match(/(Video|Sound)Handler/g)).toEqual(['VideoHandler']);
  });

  it('does not serve the replaced audio as a file', async () => {
    const response = await server.anonymous.request('GET', `/files/${post.mediaKeys[0]}/audio.m4a`);
    expect(response.status).toBe(404);
  });
});
