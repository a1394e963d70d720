import { byteLength } from 'base64-js';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { View } from 'react-native';
import { PICTURE_MAX_KB, PICTURE_SIZES, type PictureKind } from '@rules/pictures';
import { cropArea, type CropSquare, hasMargins, type PickedPicture } from '../design/crop';
import { Fault } from '../fault';
import { withMargins } from './margins';

/** Enough to zoom into, and little enough for a cheap phone to drag. */
const WORKING_SIDE = 2000;

const unreadable = (cause: unknown) =>
  Promise.reject(
    new Fault('bad_picture', 'That file could not be read as a picture. Try a PNG or a JPEG.', cause),
  );

// PNG keeps transparency.
const savePng = async (image: ImageManipulatorContext, base64 = false) =>
  (await image.renderAsync()).saveAsync({ format: SaveFormat.PNG, base64 });

/** The picture's URI, or nothing when the user backs out. */
export async function pickPicture() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }).catch(unreadable);
  return assets?.[0]?.uri;
}

async function workingCopy(kind: PictureKind, uri: string): Promise<PickedPicture> {
  // Some pickers report no size, or that of a photo on its side.
  const image = ImageManipulator.manipulate(uri);
  const { width, height } = await image.renderAsync();
  const scale = WORKING_SIDE / Math.max(width, height);
  if (scale < 1) image.resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
  return { kind, ...(await savePng(image)) };
}

export const openPicture = (kind: PictureKind, uri: string) => workingCopy(kind, uri).catch(unreadable);

/** The square as a PNG in base 64. `shown` is the view that shows just that square, on no background. */
export async function cutPicture(picture: PickedPicture, square: CropSquare, shown: View) {
  const area = cropArea(square);
  const size = Math.min(area.width, PICTURE_SIZES[picture.kind]);
  const image = hasMargins(picture, area)
    ? await withMargins({ uri: picture.uri, area, shown })
    : ImageManipulator.manipulate(picture.uri).crop(area);
  const { base64 = '' } = await savePng(image.resize({ width: size, height: size }), true);
  if (byteLength(base64) > PICTURE_MAX_KB * 1024)
    throw new Fault('bad_picture', 'The picture is over 2 MB. Choose a simpler one.');
  return base64;
}
