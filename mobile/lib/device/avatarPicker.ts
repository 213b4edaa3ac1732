import { MAX_AVATAR_URL_LENGTH } from '@bramble/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const AVATAR_SIZE_PX = 128;
/** Tried in order until the data URI fits MAX_AVATAR_URL_LENGTH. */
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0];

async function renderSquareImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker can report a size of 0, and its editor does not guarantee a square.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    const side = Math.min(width, height);
    return await context
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: AVATAR_SIZE_PX, height: AVATAR_SIZE_PX })
      .renderAsync();
  } finally {
    context.release();
  }
}

async function encodeAvatarUrl(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (!base64) {
      throw new Error('saveAsync returned no base64 data');
    }
    const avatarUrl = `data:image/jpeg;base64,${base64}`;
    if (avatarUrl.length <= MAX_AVATAR_URL_LENGTH) {
      return avatarUrl;
    }
  }
  throw new Error(`avatarUrl exceeds ${MAX_AVATAR_URL_LENGTH} characters at every JPEG quality`);
}

/** Opens the photo library. Resolves to a square JPEG data URI, or null when the user cancels. */
export async function pickAvatar(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (asset === undefined) {
    return null;
  }
  const image = await renderSquareImage(asset.uri);
  return encodeAvatarUrl(image).finally(() => image.release());
}
