export type PickedDocument = {
  name: string;
  /** A `file:` URI in the cache directory on phones, and a `blob:` URI in browsers. */
  uri: string;
  mimeType: string | undefined;
  /** Known before the content is read, so that a caller can refuse a large file at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
};
