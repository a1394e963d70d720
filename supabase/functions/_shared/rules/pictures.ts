export const PICTURE_BUCKET = 'pictures';
export const PICTURE_MAX_KB = 2048;

/** The longest side, in pixels. A stamp is drawn up to 29 times a strip, so a large one would take seconds. */
export const PICTURE_SIZES = { logo: 660, stamp: 192 };
export type PictureKind = keyof typeof PICTURE_SIZES;

export const pictureAddress = (origin: string, path: string, bucket = PICTURE_BUCKET) =>
  `${origin}/storage/v1/object/public/${bucket}/${path}`;
