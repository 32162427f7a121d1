import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFObject,
  PDFRawStream,
  PDFStream,
} from 'pdf-lib';
import { stripJpegMetadata } from './jpeg-metadata';
import { MEDIA_FILES, MediaRejectedError, type TranscodeResult } from './output';

// XMP packets, an editor's private data, and embedded files.
const METADATA_KEYS = ['Metadata', 'PieceInfo', 'AF', 'EF'].map(PDFName.of);
// An annotation's author and its times, which show a time zone.
const ANNOTATION_METADATA_KEYS = ['T', 'M', 'CreationDate'].map(PDFName.of);
const RECT_KEY = PDFName.of('Rect');
const FILTER_KEY = PDFName.of('Filter');
const JPEG_FILTER = PDFName.of('DCTDecode');

/** Covers directly nested objects. It does not follow references. */
function deleteMetadataKeys(object: PDFObject): void {
  if (object instanceof PDFStream) deleteMetadataKeys(object.dict);
  if (object instanceof PDFArray) object.asArray().forEach(deleteMetadataKeys);
  if (object instanceof PDFDict) {
    for (const key of METADATA_KEYS) object.delete(key);
    // Every annotation has a Rect, whereas its Type is optional.
    if (object.has(RECT_KEY)) ANNOTATION_METADATA_KEYS.forEach((key) => object.delete(key));
    object.values().forEach(deleteMetadataKeys);
  }
}

/** A PDF embeds a photo as the original JPEG file, with its GPS tags. Other streams are unchanged. */
function stripPhotoMetadata(stream: PDFRawStream): PDFRawStream {
  const filter = stream.dict.lookup(FILTER_KEY);
  const filters = filter instanceof PDFArray ? filter.asArray() : [filter];
  if (filters.at(-1) !== JPEG_FILTER) return stream;

  const dict = stream.dict.clone();
  dict.set(FILTER_KEY, dict.context.obj(filters.slice(0, -1)));
  const jpeg = decodePDFRawStream(PDFRawStream.of(dict, stream.contents)).decode();
  dict.set(FILTER_KEY, JPEG_FILTER);
  if (filters.length > 1) dict.delete(PDFName.of('DecodeParms'));
  return PDFRawStream.of(dict, stripJpegMetadata(Buffer.from(jpeg)));
}

async function stripPdfMetadata(bytes: Uint8Array): Promise<Uint8Array> {
  const source = await PDFDocument.load(bytes, { updateMetadata: false });
  for (const [reference, object] of source.context.enumerateIndirectObjects()) {
    deleteMetadataKeys(object);
    if (object instanceof PDFRawStream)
      source.context.assign(reference, stripPhotoMetadata(object));
  }
  // Copying only the pages leaves behind the author, the producer and earlier revisions.
  const output = await PDFDocument.create({ updateMetadata: false });
  for (const page of await output.copyPages(source, source.getPageIndices())) output.addPage(page);
  return output.save();
}

/** Rejects a damaged or encrypted PDF, because its metadata cannot be removed. */
export async function transcodeDocument(
  inputPath: string,
  outputDirectory: string,
): Promise<TranscodeResult> {
  const bytes = await stripPdfMetadata(await readFile(inputPath)).catch(() => {
    throw new MediaRejectedError('media_unsupported');
  });
  await writeFile(path.join(outputDirectory, MEDIA_FILES.document.name), bytes);
  return { kind: 'document' };
}
