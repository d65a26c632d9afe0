import { LIMITS } from '../constants';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "340 KB" or "2.5 MB". It rounds up, so a size over a limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}

export function formatFileTooLargeMessage(sizeBytes: number): string {
  const limit = formatFileSize(LIMITS.fileSizeBytes);
  return `That file is ${formatFileSize(sizeBytes)}. An attachment can be up to ${limit}.`;
}
