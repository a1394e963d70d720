/** A pass's pictures. Each is drawn once and kept in storage under a name made from what it shows. */
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { sha256 } from 'hono/utils/crypto';
import { encodeBase64 } from 'hono/utils/encode';
import { pictureBucket, storePicture } from '../pictures.ts';
import { remember } from '../remember.ts';
import type { Design } from '../rules/pass-face.ts';
import { shownStamps, STRIP, stripSvg, symbolPath } from '../rules/strip.ts';

export interface Art {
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

const uploads = remember<string>({ maxSize: 4 });
const asDataUri = (path: string) =>
  uploads(path, async () => {
    const png = await download(path);
    if (!png) throw new Error(`Could not read ${path} from storage.`);
    return `data:image/png;base64,${encodeBase64(png.buffer)}`;
  });

const drawn = remember<Art>({ maxSize: 100 });

/** `beforeDrawing` may throw, to put off work that would not fit the caller's CPU time. */
async function drawOnce(
  design: Design,
  width: number,
  upload: string | null,
  svg: (image?: string) => string,
  beforeDrawing?: () => void,
) {
  const path = `${design.id}/art-${await sha256(width + svg(upload ?? undefined))}.png`;
  return drawn(path, async () => {
    const stored = await download(path);
    if (stored) return { path, png: stored };
    beforeDrawing?.();
    const png = await render(svg(upload ? await asDataUri(upload) : undefined), width);
    await storePicture(path, png);
    return { path, png };
  });
}

export const stripArt = (design: Design, stamps: number, beforeDrawing?: () => void) =>
  drawOnce(
    design,
    STRIP.width * 3,
    design.stamp_image_url,
    (image) => stripSvg(design, shownStamps(stamps, design.stamp_goal), image),
    beforeDrawing,
  );

const square = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">${content}</svg>`;
const badge = ({ color_bg, color_fg, stamp_icon }: Pick<Design, 'color_bg' | 'color_fg' | 'stamp_icon'>) =>
  `<rect width="40" height="40" fill="${color_bg}"/><path transform="translate(8 8)" fill="${color_fg}" d="${symbolPath(stamp_icon)}"/>`;

/** Both wallets need a logo, so a shop without one gets its stamp symbol. */
export const logoArt = (design: Design, size: number, beforeDrawing?: () => void) =>
  drawOnce(
    design,
    size,
    design.logo_url,
    (image) => square(image ? `<image width="40" height="40" href="${image}"/>` : badge(design)),
    beforeDrawing,
  );

export const voidIcon = (size: number) =>
  render(square(badge({ color_bg: '#565D68', color_fg: '#FFFFFF', stamp_icon: 'star' })), size);
