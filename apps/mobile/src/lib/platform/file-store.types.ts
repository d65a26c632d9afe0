/** A `FormData` value. React Native streams the file that `uri` names. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type FileInfo = { sizeBytes: number; mimeType: string };

/**
 * Durable storage for the files of attachments. A `path` is a file name within the store. A
 * `sourceUri` names a temporary file from a picker, the recorder or the image encoder.
 */
export type FileStore = {
  inspectSource(sourceUri: string): Promise<FileInfo>;
  copySource(sourceUri: string, path: string): Promise<void>;
  deleteSource(sourceUri: string): Promise<void>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  /** Resolves with a URI for an image view or audio player, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  getUploadPart(path: string): Promise<UploadPart>;
  listPaths(): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
};
