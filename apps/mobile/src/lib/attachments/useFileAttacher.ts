import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { showDialog } from '@/lib/feedback/dialog';
import { announceMessage } from '@/lib/platform/announce';
import { encodeImage, pickImages } from '@/lib/platform/images';
import { pickDocument } from '@/lib/platform/pick-document';

import type { AttachmentContext } from './context';
import { attachFile, AttachmentError, type FileSource } from './local-files';
import { useAttachmentContext } from './useAttachmentContext';

type FileAttacher = {
  isAttaching: boolean;
  attachSource(source: FileSource): void;
  chooseImages(): void;
  chooseFile(): void;
};

/** A photo chosen as a file is attached as an image, so it too loses its location data. */
const PHOTO_MIME_TYPE = /^image\/(jpeg|png|webp)$/;

async function pickImageSources(): Promise<FileSource[]> {
  return (await pickImages()).map((image) => ({ ...image, kind: 'image' }));
}

async function pickFileSources(): Promise<FileSource[]> {
  const file = await pickDocument();
  if (!file) return [];
  const { uri, name, mimeType } = file;
  return [{ kind: PHOTO_MIME_TYPE.test(mimeType ?? '') ? 'image' : 'file', uri, name, mimeType }];
}

async function encodeImageSource({ uri, name }: FileSource): Promise<FileSource> {
  const encodedUri = await encodeImage(uri).catch(() => {
    throw new AttachmentError('That image could not be read. Try a JPEG or PNG.');
  });
  const jpegName = name && name.replace(/(\.\w+)?$/, '.jpg');
  return { kind: 'image', uri: encodedUri, name: jpegName, mimeType: 'image/jpeg' };
}

/** Tells the user why a file was not attached. Resolves with true if they want to try again. */
async function reportFailure(error: unknown): Promise<boolean> {
  const title = 'Not attached';
  const choice = await showDialog(
    error instanceof AttachmentError
      ? { title, message: error.message, choices: [], cancelLabel: 'OK' }
      : {
          title,
          message: 'The file could not be saved. Check that this device has free space.',
          choices: [{ value: 'retry', label: 'Try again' }],
        },
  );
  return choice === 'retry';
}

/** A recording or photo exists only as `source`, so it is kept while the user wants to retry. */
async function storeSource(
  context: AttachmentContext,
  taskId: string,
  source: FileSource,
): Promise<void> {
  let file = source;
  try {
    if (source.kind === 'image') file = await encodeImageSource(source);
    await attachFile(context, taskId, file);
    announceMessage('Attached');
  } catch (error) {
    if (await reportFailure(error)) await storeSource(context, taskId, source);
  }
  for (const { uri } of [source, file]) await context.fileStore.deleteSource(uri).catch(noop);
}

export function useFileAttacher(taskId: string): FileAttacher {
  const context = useAttachmentContext();
  const { mutate: attachSources, isPending } = useMutation({
    async mutationFn(sources: FileSource[]) {
      for (const source of sources) await storeSource(context, taskId, source);
    },
  });

  function chooseSources(pickSources: () => Promise<FileSource[]>): void {
    pickSources().then(attachSources, () =>
      reportFailure(new AttachmentError('That file could not be opened.')),
    );
  }

  return {
    isAttaching: isPending,
    attachSource: (source) => attachSources([source]),
    chooseImages: () => chooseSources(pickImageSources),
    chooseFile: () => chooseSources(pickFileSources),
  };
}
