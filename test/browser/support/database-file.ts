// Seeds a browser with a database file built in Node, so the app needs no hook for tests.
import { expect, type Page } from '@playwright/test';

/** expo-sqlite keeps each database in the origin's private file system, behind a header. */
const DIRECTORY_NAME = 'expo-sqlite';
const HEADER_BYTES = 4096;

const BLANK_PATH = '/test-blank.html';
const FILE_PATH = '/test-database.db';
const CHUNK_BYTES = 16 * 1024 * 1024;

let fileHeader: number[] | undefined;

/** Navigates to an empty page of the app's origin, which makes the app release its files. */
export async function openBlankPage(page: Page): Promise<void> {
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(BLANK_PATH);
}

async function readFileHeader(page: Page): Promise<number[]> {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
  await openBlankPage(page);
  return page.evaluate(
    async ({ directoryName, headerBytes }) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle(directoryName)).values()) {
        const header = (await (handle as FileSystemFileHandle).getFile()).slice(0, headerBytes);
        if ((await header.text()).includes('.db\0'))
          return [...new Uint8Array(await header.arrayBuffer())];
      }
      throw new Error(`No database file exists in ${directoryName}.`);
    },
    { directoryName: DIRECTORY_NAME, headerBytes: HEADER_BYTES },
  );
}

/** Replaces the database of the page's origin with `file`, and leaves the page blank. */
export async function writeDatabaseFile(page: Page, file: Uint8Array): Promise<void> {
  fileHeader ??= await readFileHeader(page);
  await openBlankPage(page);

  const filePattern = `${FILE_PATH}/*`;
  await page.route(filePattern, (route) => {
    const start = Number(route.request().url().split('/').at(-1)) * CHUNK_BYTES;
    return route.fulfill({ body: Buffer.from(file.subarray(start, start + CHUNK_BYTES)) });
  });
  // The previous page's worker releases its files shortly after the navigation.
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    }),
  ).toPass({ timeout: 30_000 });
  await page.evaluate(
    async ({ directoryName, header, filePath, chunkCount }) => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle(directoryName, { create: true });
      const handle = await directory.getFileHandle('seeded', { create: true });
      const stream = await handle.createWritable();
      await stream.write(new Uint8Array(header));
      for (let index = 0; index < chunkCount; index++) {
        await stream.write(await (await fetch(`${filePath}/${index}`)).arrayBuffer());
      }
      await stream.close();
      // The library takes its journal and temporary files from a pool of existing empty files.
      for (let index = 0; index < 5; index++)
        await directory.getFileHandle(`spare-${index}`, { create: true });
    },
    {
      directoryName: DIRECTORY_NAME,
      header: fileHeader,
      filePath: FILE_PATH,
      chunkCount: Math.ceil(file.length / CHUNK_BYTES),
    },
  );
  await page.unroute(filePattern);
}
