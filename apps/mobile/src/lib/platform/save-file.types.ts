export type OutgoingFile = {
  name: string;
  mimeType: string;
  /** The content in order, so that a large file never has to be one string. Text is UTF-8. */
  parts: readonly (string | Uint8Array)[];
};
