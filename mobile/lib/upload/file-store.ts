/** A file in the app's own storage. `path` is relative, because iOS moves the container on update. */
export interface LocalFile {
  path: string;
  size: number;
}

export interface FileStore {
  /** Stores a picked or recorded file at `path`, where it survives a restart. */
  importFile(sourceUri: string, path: string): Promise<LocalFile>;
  /** The result owns its whole buffer, because axios sends a typed array's buffer, not its view. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns a URI that a player or image can show. */
  getUri(path: string): Promise<string>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}
