import { LIMITS } from '@fernday/core/constants';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { runWithSystemScreen } from './system-screen';

type PickedImage = { uri: string; name: string | null };

const JPEG_QUALITY = 0.8;

/** The system picker needs no permission. Resolves with no images when the user cancels. */
export async function pickImages(): Promise<PickedImage[]> {
  const { assets } = await runWithSystemScreen(() =>
    launchImageLibraryAsync({ allowsMultipleSelection: true }),
  );
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

/**
 * Returns the URI of a temporary JPEG whose long side is at most `LIMITS.imageSidePx`. Decoding
 * applies the EXIF orientation and encoding writes no metadata, so small images are re-encoded too.
 */
export async function encodeImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    // `resize` also enlarges, and keeps the aspect ratio only when it is given a single side.
    if (original[longSide] > LIMITS.imageSidePx) {
      resized = await context.resize({ [longSide]: LIMITS.imageSidePx }).renderAsync();
    }
    const image = resized ?? original;
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const sharedObject of [resized, original, context]) sharedObject?.release();
  }
}
