/** A pass's pictures. Each is drawn once and kept in storage under a name made from what it shows. */
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { sha256 } from 'hono/utils/crypto';
import { Buffer } from 'node:buffer';
import { pictureBucket, storePicture } from '../pictures.ts';
import { remember } from '../remember.ts';
import type { Design } from '../rules/pass-face.ts';
import { type CardCounts, circlesOf, type Frame, stampsSvg, symbolPath } from '../rules/strip.ts';

/** Smaller copies of an upload are made from one of this many pixels, so that the upload is decoded once. */
const FIRST_COPY = 150;
/** How the renderer places a picture. Copying takes half the time, and suits one that has its final size. */
const PLACING = { resample: 0, copy: 1 } as const;

export interface StoredArt {
  path: string;
  png: Uint8Array;
}

let started: Promise<void> | undefined;

async function render(svg: string, width: number, placing: keyof typeof PLACING) {
  started ??= Deno.readFile(new URL('index_bg.wasm', import.meta.resolve('@resvg/resvg-wasm'))).then(
    initWasm,
  );
  await started;
  const drawing = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    imageRendering: PLACING[placing],
  });
  const image = drawing.render();
  const png = image.asPng();
  image.free();
  drawing.free();
  return png;
}

async function download(path: string) {
  const { data } = await pictureBucket().download(path);
  return data && new Uint8Array(await data.arrayBuffer());
}

const asDataUri = (png: Uint8Array) => `data:image/png;base64,${Buffer.from(png).toString('base64')}`;

const square = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">${content}</svg>`;
const picture = (image: string, margin = 0) =>
  `<image x="${margin}%" y="${margin}%" width="${100 - 2 * margin}%" height="${100 - 2 * margin}%" href="${image}"/>`;

async function original(path: string) {
  const png = await download(path);
  if (!png) throw new Error(`Could not read ${path} from storage.`);
  return asDataUri(png);
}

const copies = remember<string>({ maxSize: 16 });

/** The renderer decodes a picture anew for each use, so it is first brought down to the size that is needed. */
const shrunk = (path: string, size: number): Promise<string> =>
  copies(`${size} ${path}`, async () => {
    // Fine lines break up when a picture is more than halved at once.
    const source = await (size < FIRST_COPY ? shrunk(path, Math.min(2 * size, FIRST_COPY)) : original(path));
    return asDataUri(await render(square(picture(source)), size, 'resample'));
  });

const drawn = remember<StoredArt>({ maxSize: 100 });

/** `beforeDrawing` may throw, to put off work that would not fit the caller's CPU time. */
async function drawOnce(
  folder: string,
  width: number,
  [upload, uploadSize]: [string | null, number],
  svg: (image?: string) => string,
  beforeDrawing?: () => void,
) {
  const path = `${folder}/art-${await sha256(width + svg(upload ?? undefined))}.png`;
  return drawn(path, async () => {
    const stored = await download(path);
    if (stored) return { path, png: stored };
    beforeDrawing?.();
    const png = await render(svg(upload ? await shrunk(upload, uploadSize) : undefined), width, 'copy');
    await storePicture(path, png);
    return { path, png };
  });
}

export const stampsArt = (
  design: Design,
  card: CardCounts,
  frame: Frame,
  width: number,
  beforeDrawing?: () => void,
) =>
  drawOnce(
    design.id,
    width,
    [
      design.stamp_image_url,
      Math.ceil((2 * circlesOf(design.stamp_goal, card, frame)[0]!.r * width) / frame.width),
    ],
    (image) => stampsSvg(design, card, { image, frame }),
    beforeDrawing,
  );

type Brand = Pick<Design, 'id' | 'color_bg' | 'color_fg' | 'stamp_icon' | 'logo_url'>;

/** The look of a void pass. Its pictures have a folder of their own, since a closed shop's are deleted. */
export const VOID_BRAND: Brand = {
  id: 'void',
  color_bg: '#565D68',
  color_fg: '#FFFFFF',
  stamp_icon: 'star',
  logo_url: null,
};

interface LogoOptions {
  /** Percent of the side to keep free round the shop's picture. */
  margin?: number;
  /** For a logo that is shown on the card itself. Elsewhere it brings the card's colour, which it was chosen to suit. */
  transparent?: boolean;
  beforeDrawing?: () => void;
}

/** Both wallets need a logo, so a shop without one gets its stamp symbol. */
export function logoArt(
  brand: Brand,
  size: number,
  { margin = 0, transparent, beforeDrawing }: LogoOptions = {},
) {
  const ground = transparent ? '' : `<rect width="40" height="40" fill="${brand.color_bg}"/>`;
  const symbol = `<path transform="translate(8 8)" fill="${brand.color_fg}" d="${symbolPath(brand.stamp_icon)}"/>`;
  return drawOnce(
    brand.id,
    size,
    [brand.logo_url, Math.round((size * (100 - 2 * margin)) / 100)],
    (image) => square(ground + (image ? picture(image, margin) : symbol)),
    beforeDrawing,
  );
}
