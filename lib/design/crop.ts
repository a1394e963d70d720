import clamp from 'lodash/clamp';
import type { PictureKind } from '@rules/pictures';

export interface PickedPicture {
  kind: PictureKind;
  uri: string;
  width: number;
  height: number;
}

/** A square, by its centre and side in the picture's pixels. It may reach past the picture's edges. */
export interface CropSquare {
  x: number;
  y: number;
  side: number;
}

const CLOSEST_ZOOM = 5;

export function zoomRange({ kind, width, height }: PickedPicture) {
  return {
    closest: Math.max(1, Math.min(width, height) / CLOSEST_ZOOM),
    // A stamp is round, so its picture's corners need more room.
    widest: kind === 'stamp' ? Math.hypot(width, height) : Math.max(width, height),
  };
}

/** Along each axis, the shorter of the square and the picture stays within the longer. */
export function withinReach(picture: PickedPicture, square: CropSquare): CropSquare {
  const { closest, widest } = zoomRange(picture);
  const side = clamp(square.side, closest, widest);
  const centre = (wanted: number, length: number) => {
    const play = Math.abs(length - side) / 2;
    return clamp(wanted, length / 2 - play, length / 2 + play);
  };
  return { x: centre(square.x, picture.width), y: centre(square.y, picture.height), side };
}

const centred = ({ width, height }: PickedPicture, side: number): CropSquare => ({
  x: width / 2,
  y: height / 2,
  side,
});

export const wholeSquare = (picture: PickedPicture) => centred(picture, zoomRange(picture).widest);

/** A logo starts whole, and a stamp fills its circle. */
export const firstSquare = (picture: PickedPicture) =>
  picture.kind === 'logo' ? wholeSquare(picture) : centred(picture, Math.min(picture.width, picture.height));

/** In whole pixels, as the image manipulator takes it. */
export function cropArea({ x, y, side }: CropSquare) {
  const size = Math.floor(side);
  return { originX: Math.round(x - size / 2), originY: Math.round(y - size / 2), width: size, height: size };
}
export type CropArea = ReturnType<typeof cropArea>;

export const hasMargins = (picture: PickedPicture, { originX, originY, width, height }: CropArea) =>
  originX < 0 || originY < 0 || originX + width > picture.width || originY + height > picture.height;
