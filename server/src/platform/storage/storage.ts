import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

/** Holds raw uploads, which are never served, and the files that are made from them. */
export interface Storage {
  uploadStore: DataStore;
  copyUpload(key: string, targetPath: string): Promise<void>;
  /** Does nothing when the upload is already gone. */
  deleteUpload(key: string): Promise<void>;
  writeFile(key: string, fileName: string, sourcePath: string): Promise<void>;
  readFile(key: string, fileName: string, range?: ByteRange): Promise<Readable>;
  deleteFiles(key: string): Promise<void>;
}
