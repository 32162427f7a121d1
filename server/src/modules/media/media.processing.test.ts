import { spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createAudio,
  createPhoto,
  createVideo,
  renderWithFfmpeg,
  skipsFfmpegTests,
} from '../../../test/media-files';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { TARGET_LOUDNESS_LUFS } from '../../platform/transcoder/audio';
import { getOwnMedia } from './media.service';

const server = useTestServer();

async function processUpload(bytes) {
  const member = await server.createMember();
  const key = await uploadProcessedMedia(server, member, bytes);
  const fetchFile = async (name) => (await member.request('GET', `/files/${key}/${name}`)).bytes;
  return { ...(await getOwnMedia(server.context, member.id, key)), fetchFile };
}

function probeVideoStream(bytes) {
  const { stdout } = spawnSync('ffprobe', ['-show_streams', '-of', 'json', '-'], { input: bytes });
  return JSON.parse(stdout).streams[0];
}

describe('photos', () => {
  it('turns a 400×300 JPEG with orientation 6 upright', async () => {
    const photo = await sharp(await createPhoto())
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const image = await (await processUpload(photo)).fetchFile('image.webp');
    expect(await sharp(image).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  it.each(['image.webp', 'thumbnail.webp'])('leaves no GPS tag in %s', async (fileName) => {
    const gpsTags = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 22/1 0/1' } };
    const photo = await sharp(await createPhoto())
      .withExif(gpsTags)
      .toBuffer();
    const image = await (await processUpload(photo)).fetchFile(fileName);
    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  it('refuses a photo whose header states too many pixels', async () => {
    const photo = await createPhoto();
    const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt32BE(0x7fff7fff, frameHeaderOffset + 5);
    expect((await processUpload(photo)).failureCode).toBe('image_too_many_pixels');
  });

  it.each([
    ['text', 'not a photo'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a playlist', '#EXTM3U\n#EXTINF:1,\nupload'],
  ])('refuses %s', async (_description, content) => {
    expect((await processUpload(Buffer.from(content))).failureCode).toBe('media_unsupported');
  });
});

describe.skipIf(skipsFfmpegTests)('videos (need ffmpeg)', () => {
  it('leaves no location tag', async () => {
    const clip = await createVideo({ options: '-metadata location=+40.3777+049.8920/' });
    const video = await (await processUpload(clip)).fetchFile('video.mp4');
    expect([clip.includes('loci'), video.includes('loci')]).toEqual([true, false]);
  });

  it('puts the index before the frames', async () => {
    const video = await (await processUpload(await createVideo())).fetchFile('video.mp4');
    expect(video.indexOf('moov')).toBeLessThan(video.indexOf('mdat'));
  });

  it('tone-maps 10-bit HLG to saturated 8-bit H.264', async () => {
    const toHlg =
      'zscale=tin=bt709:pin=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc,format=yuv420p10le';
    const clip = await renderWithFfmpeg(
      `-f lavfi -i color=red:size=128x128:duration=0.2,format=gbrp -vf ${toHlg}
       -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc`,
      'mp4',
    );
    const result = await processUpload(clip);
    const { channels } = await sharp(await result.fetchFile('thumbnail.webp')).stats();
    expect(probeVideoStream(await result.fetchFile('video.mp4'))).toMatchObject({
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
    });
    expect(channels[0].mean - channels[1].mean).toBeGreaterThan(180);
  });

  it.each([
    [180, null],
    [181, 'video_too_long'],
  ])('gives a %d s clip the failure code %s', async (durationSec, expectedCode) => {
    const clip = await createVideo({ durationSec, size: '32x32', frameRate: 1, hasAudio: false });
    expect((await processUpload(clip)).failureCode).toBe(expectedCode);
  });
});

describe.skipIf(skipsFfmpegTests)('audio (needs ffmpeg)', () => {
  it.each(['webm', 'm4a', 'ogg', 'wav'])(
    'measures a five-second %s recording',
    async (extension) => {
      const result = await processUpload(await createAudio({ durationSec: 5, extension }));
      expect([result.kind, Math.round(result.durationSec)]).toEqual(['audio', 5]);
    },
  );

  it.each(['-20dB', '15dB'])('levels a tone at %s to the target loudness', async (volume) => {
    const result = await processUpload(await createAudio({ options: `-af volume=${volume}` }));
    const { stderr } = spawnSync('ffmpeg', ['-i', '-', '-af', 'ebur128', '-f', 'null', '-'], {
      input: await result.fetchFile('audio.m4a'),
    });
    const loudness = Number(String(stderr).match(/Integrated loudness:\s+I:\s+(\S+)/)[1]);
    expect(Math.abs(loudness - TARGET_LOUDNESS_LUFS)).toBeLessThan(1);
  });
});
