import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const JPEG_START_MARKER_BYTES = 2;

/** sharp cannot assign a profile to raw pixels, so the profile goes in as a JPEG APP2 segment. */
function embedIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const identifier = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
  const segmentHeader = Buffer.from([0xff, 0xe2, 0, 0]);
  segmentHeader.writeUInt16BE(2 + identifier.length + profile.length, 2);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_BYTES),
    segmentHeader,
    identifier,
    profile,
    jpeg.subarray(JPEG_START_MARKER_BYTES),
  ]);
}

/** Converts a HEIC photo, which sharp cannot decode, to an upright JPEG in the same colour space. */
export async function convertHeicToJpeg(inputPath: string, iccProfile?: Buffer): Promise<Buffer> {
  const { width, height, data } = await decodeHeic({ buffer: await readFile(inputPath) });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 98, optimiseCoding: false })
    .toBuffer();
  return iccProfile ? embedIccProfile(jpeg, iccProfile) : jpeg;
}
