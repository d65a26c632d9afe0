import type { OutgoingFile } from './save-file.types';

/** Browsers do not report when they have finished reading the URL of a download. */
const URL_LIFETIME_MS = 60_000;

/** Starts a download. */
export async function saveFile({ name, parts }: OutgoingFile): Promise<void> {
  // A blob URL has this app's origin, so it must not carry a type that a browser would render.
  const blob = new Blob(parts as BlobPart[], { type: 'application/octet-stream' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
