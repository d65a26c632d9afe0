import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickDocument } from './pick-document';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFileIn(directory) {
  const file = new File(directory, 'backup.json');
  file.write('{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: file.name, uri: file.uri }] });
  return { file, document: await pickDocument() };
}

test.each([
  [false, 'cache'],
  [true, 'document'],
])('exists is %s after reading a file in the %s directory', async (expected, directoryName) => {
  const { file, document } = await pickFileIn(Paths[directoryName]);
  await document.readBytes();
  expect(file.exists).toBe(expected);
});

test('a document can be read again after its copy is deleted', async () => {
  const { document } = await pickFileIn(Paths.cache);
  await document.readBytes();
  expect(await document.readBytes()).toHaveLength(2);
});
