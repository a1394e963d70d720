import { serviceClient } from './database.ts';
import { PICTURE_BUCKET } from './rules/pictures.ts';

export const pictureBucket = () => serviceClient.storage.from(PICTURE_BUCKET);

/** A path is made from its picture's content, so caches may keep it for good. */
export async function storePicture(path: string, png: Uint8Array) {
  const { error } = await pictureBucket().upload(path, png, {
    contentType: 'image/png',
    cacheControl: '31536000',
    upsert: true,
  });
  if (error) throw error;
}
