import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { publishPost } from '@eloba/server/test/posts';
import sharp from 'sharp';
import { pickFiles, publishDraft } from './support/composer';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

/** Reads `media/MANIFEST.csv` under the directory that SAMPLES_DIR names. */
function readSamples() {
  if (!process.env.SAMPLES_DIR) return [];
  const directory = path.resolve(process.env.SAMPLES_DIR, 'media');
  const [columns, ...rows] = readFileSync(path.join(directory, 'MANIFEST.csv'), 'utf8')
    .trim()
    .split(/\r?\n/)
    // Splits on the commas that are outside quotes.
    .map((line) => line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/));
  return rows.map((cells) => {
    const row = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
    const timedKind = row.displayedWidth ? 'video' : 'audio';
    return {
      name: row.file,
      filePath: path.join(directory, row.file),
      kind: row.measuredWith === 'ffprobe' ? timedKind : 'photo',
      aspectRatio: row.displayedWidth / row.displayedHeight,
    };
  });
}

function getPixelAspectRatio({ kind, filePath }) {
  if (kind !== 'video') return 1;
  const options = ['-select_streams', 'v:0', '-show_streams', '-of', 'json', filePath];
  const [stream] = JSON.parse(spawnSync('ffprobe', options).stdout).streams;
  const [width, height] = (stream.sample_aspect_ratio ?? '1:1').split(':');
  return width / height;
}

/** Returns the original's picture as a viewer shows it, or undefined when sharp cannot decode it. */
function readReferencePicture({ kind, filePath }) {
  if (kind === 'photo') return filePath.endsWith('.heic') ? undefined : readFileSync(filePath);
  const options = '-frames:v 1 -s 64x64 -pix_fmt rgb24 -c:v png -f image2pipe -'.split(' ');
  return spawnSync('ffmpeg', ['-i', filePath, ...options]).stdout;
}

async function measureDifference(firstPicture, secondPicture) {
  const [first, second] = await Promise.all(
    [firstPicture, secondPicture].map((picture) =>
      sharp(picture, { autoOrient: true })
        .flatten({ background: 'white' })
        .resize(8, 8, { fit: 'fill' })
        .greyscale()
        .normalise()
        .raw()
        .toBuffer(),
    ),
  );
  return (
    first.reduce((sum, level, index) => sum + Math.abs(level - second[index]), 0) / first.length
  );
}

/** A relative comparison, because tone mapping changes the levels of an upright copy too. */
async function findClosestOrientation(reference, picture) {
  const variants = {
    upright: sharp(picture),
    flipped: sharp(picture).flip(),
    mirrored: sharp(picture).flop(),
    upsideDown: sharp(picture).rotate(180),
  };
  const results = [];
  for (const [name, image] of Object.entries(variants)) {
    const difference = await measureDifference(reference, await image.png().toBuffer());
    results.push({ name, difference });
  }
  return results.sort((first, second) => first.difference - second.difference)[0].name;
}

async function expectOutputToMatchSample(client, sample, { url, thumbnailUrl, width, height }) {
  const { bytes: file } = await client.request('GET', url);
  const { bytes: thumbnail } = await client.request('GET', thumbnailUrl);
  const expectedRatio = sample.aspectRatio * getPixelAspectRatio(sample);
  expect.soft(width / height, `shape of ${sample.name}`).toBeCloseTo(expectedRatio, 1);

  const reference = readReferencePicture(sample);
  if (reference) {
    expect.soft(await findClosestOrientation(reference, thumbnail), sample.name).toBe('upright');
  }

  for (const image of sample.kind === 'photo' ? [file, thumbnail] : [thumbnail]) {
    const { exif, xmp } = await sharp(image).metadata();
    expect.soft(exif ?? xmp, `metadata of ${sample.name}`).toBeUndefined();
  }
  const locationTag = file.toString('latin1').match(/quicktime\.location|\0.(©xyz|loci)/s);
  expect.soft(locationTag?.[0], `location of ${sample.name}`).toBeUndefined();
}

for (const sample of readSamples()) {
  if (sample.kind === 'audio') {
    test(`${sample.name} becomes a playable sound`, async ({ server, openApp }) => {
      const member = await server.createMember();
      const page = await openApp(member, '/posts/new');
      await page.getByRole('button', { name: 'Choose sound' }).tap();
      await getButton(page, 'Add sound').tap();
      await pickFiles(page, 'Choose file', sample.filePath);
      await getButton(page, 'Play Audio').waitFor();
      await getButton(page, 'Publish sound').tap();
      await getButton(page, 'Remove sound').waitFor();

      const [{ audioUrl }] = (await member.get('/sounds')).items;
      const playedSec = await page.evaluate(async (url) => {
        const audio = new Audio(url);
        await Promise.all([audio.play(), new Promise((resolve) => (audio.onended = resolve))]);
        return audio.currentTime;
      }, audioUrl);
      expect(playedSec).toBeGreaterThan(0.5);
    });
  } else {
    test(`${sample.name} goes live upright and without a location`, async ({ server, openApp }) => {
      const member = await server.createMember();
      const page = await openApp(member, '/posts/new');
      await pickFiles(page, sample.kind === 'video' ? 'Video' : 'Photos', sample.filePath);
      await publishDraft(page);
      // A device that cannot decode a photo uploads it unchanged.
      if (sample.kind === 'photo') {
        await publishPost(server, member, { files: [readFileSync(sample.filePath)] });
      }

      const { items: posts } = await member.get('/feed/following');
      expect(posts).toHaveLength(sample.kind === 'photo' ? 2 : 1);
      for (const post of posts) await expectOutputToMatchSample(member, sample, post.media[0]);
    });
  }
}
