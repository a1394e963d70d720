/** A pass's pictures. Each is drawn once and kept in storage under a name made from what it shows. */
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { sha256 } from 'hono/utils/crypto';
import { Buffer } from 'node:buffer';
import { pictureBucket, storePicture } from '../pictures.ts';
import { remember } from '../remember.ts';
import type { Design } from '../rules/pass-face.ts';
import { layOutStamps, shownStamps, STRIP, stripSvg, symbolPath } from '../rules/strip.ts';

/** Pixels to a point on the sharpest phones. */
export const SCALE = 3;
/** Apple's logo, in points. */
export const LOGO = 50;

interface Art {
  path: string;
  png: Uint8Array;
}

let started: Promise<void> | undefined;

async function render(svg: string, width: number) {
  started ??= Deno.readFile(new URL('index_bg.wasm', import.meta.resolve('@resvg/resvg-wasm'))).then(
    initWasm,
  );
  await started;
  const drawing = new Resvg(svg, { fitTo: { mode: 'width', value: width } });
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
const squarePicture = (image: string) => square(`<image width="40" height="40" href="${image}"/>`);

const uploads = remember<string>({ maxSize: 4 });

/** The renderer decodes a picture anew for each use, so it is first brought down to the size that is needed. */
const shrunk = (path: string, size: number) =>
  uploads(`${size} ${path}`, async () => {
    const png = await download(path);
    if (!png) throw new Error(`Could not read ${path} from storage.`);
    return asDataUri(await render(squarePicture(asDataUri(png)), size));
  });

const drawn = remember<Art>({ maxSize: 100 });

/** `beforeDrawing` may throw, to put off work that would not fit the caller's CPU time. */
async function drawOnce(
  design: Design,
  width: number,
  [upload, uploadSize]: [string | null, number],
  svg: (image?: string) => string,
  beforeDrawing?: () => void,
) {
  const path = `${design.id}/art-${await sha256(width + svg(upload ?? undefined))}.png`;
  return drawn(path, async () => {
    const stored = await download(path);
    if (stored) return { path, png: stored };
    beforeDrawing?.();
    const png = await render(svg(upload ? await shrunk(upload, uploadSize) : undefined), width);
    await storePicture(path, png);
    return { path, png };
  });
}

export const stripArt = (design: Design, stamps: number, beforeDrawing?: () => void) =>
  drawOnce(
    design,
    STRIP.width * SCALE,
    [design.stamp_image_url, Math.ceil(2 * layOutStamps(design.stamp_goal)[0]!.r * SCALE)],
    (image) => stripSvg(design, shownStamps(stamps, design.stamp_goal), image),
    beforeDrawing,
  );

const badge = ({ color_bg, color_fg, stamp_icon }: Pick<Design, 'color_bg' | 'color_fg' | 'stamp_icon'>) =>
  `<rect width="40" height="40" fill="${color_bg}"/><path transform="translate(8 8)" fill="${color_fg}" d="${symbolPath(stamp_icon)}"/>`;

/** Both wallets need a logo, so a shop without one gets its stamp symbol. */
export const logoArt = (design: Design, size: number, beforeDrawing?: () => void) =>
  drawOnce(
    design,
    size,
    [design.logo_url, Math.max(size, LOGO * SCALE)],
    (image) => (image ? squarePicture(image) : square(badge(design))),
    beforeDrawing,
  );

export const voidIcon = (size: number) =>
  render(square(badge({ color_bg: '#565D68', color_fg: '#FFFFFF', stamp_icon: 'star' })), size);
