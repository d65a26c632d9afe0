import { formatFileSize } from './file-size';

test.each([
  [1, '1 KB'],
  [340 * 1024, '340 KB'],
  [1023 * 1024, '1 MB'],
  [20 * 1024 * 1024, '20 MB'],
  [20 * 1024 * 1024 + 1, '20.1 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
