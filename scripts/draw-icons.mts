/** Redraws the app icon and splash mark in assets/ from theme/mark.ts. */
import { readFileSync, writeFileSync } from 'node:fs';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { MARK } from '../theme/mark.ts';
import { BRAND } from '../theme/palette.ts';

await initWasm(readFileSync(new URL(import.meta.resolve('@resvg/resvg-wasm/index_bg.wasm'))));

function draw(file: string, margin: number, background?: string) {
  const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${box}">${MARK}</svg>`;
  writeFileSync(file, new Resvg(svg, { background }).render().asPng());
}

draw('assets/icon.png', 12, BRAND.ground);
// Android masks an adaptive icon to the middle 61%.
draw('assets/mark.png', 34);
