import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PICTURE_MAX_KB, PICTURE_SIZES, type PictureKind } from '@rules/pictures';
import { Fault } from '../fault';
import { readFile } from './read-file';

async function pickSquare(largest: number) {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 1,
  });
  const uri = picked.assets?.[0]?.uri;
  if (!uri) return undefined;

  // Not every picker crops, and some report no size, so both are settled here.
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const size = Math.min(side, largest);
  context
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: size, height: size });
  return (await (await context.renderAsync()).saveAsync({ format: SaveFormat.PNG })).uri;
}

/** A square PNG on the device, or nothing when the user backs out. PNG keeps transparency. */
export const pickPicture = (kind: PictureKind) =>
  pickSquare(PICTURE_SIZES[kind]).catch(() => {
    throw new Fault('bad_picture', 'That file could not be read as a picture. Try a PNG or a JPEG.');
  });

export async function readPicture(uri: string) {
  const bytes = await readFile(uri).catch(() => {
    throw new Fault('bad_picture', 'The picture is no longer on this device. Choose it again.');
  });
  if (bytes.byteLength > PICTURE_MAX_KB * 1024)
    throw new Fault('bad_picture', 'The picture is over 2 MB. Choose a simpler one.');
  return bytes;
}
