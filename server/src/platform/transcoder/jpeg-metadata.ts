const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_BYTES = 2;

/** APP1 to APP13, APP15 and COM. APP0 and APP14 stay, because they define the colour transform. */
function isMetadataMarker(marker: number): boolean {
  return (marker >= 0xffe1 && marker <= 0xffed) || marker === 0xffef || marker === 0xfffe;
}

/** Removes EXIF, XMP, comments and appended data from a JPEG, without re-encoding its pixels. */
export function stripJpegMetadata(jpeg: Buffer): Buffer {
  const keptSegments = [jpeg.subarray(0, MARKER_BYTES)];
  let offset = MARKER_BYTES;
  while (jpeg.readUInt16BE(offset) !== START_OF_SCAN) {
    const end = offset + MARKER_BYTES + jpeg.readUInt16BE(offset + MARKER_BYTES);
    if (!isMetadataMarker(jpeg.readUInt16BE(offset))) keptSegments.push(jpeg.subarray(offset, end));
    offset = end;
  }
  const imageEnd = jpeg.indexOf(END_OF_IMAGE, offset);
  const scans = jpeg.subarray(offset, imageEnd === -1 ? undefined : imageEnd);
  return Buffer.concat([...keptSegments, scans, END_OF_IMAGE]);
}
