import { randomFillSync } from 'node:crypto';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { backend } from './backend';

/** An orange disc on a transparent ground, or noise, which is the worst case for size and drawing time. */
export function makePng(width, height = width, noise = false) {
  const png = new PNG({ width, height });
  const radius = Math.min(width, height) * 0.4;
  for (let i = 0; i < width * height; i++) {
    const [x, y] = [(i % width) - width / 2, i / width - height / 2];
    if (x * x + y * y < radius * radius) png.data.writeUInt32BE(0xe8590cff, i * 4);
  }
  if (noise) randomFillSync(png.data);
  return PNG.sync.write(png, { filterType: 1 });
}

export const readPng = (bytes) => PNG.sync.read(Buffer.from(bytes));

export function decodeQr(bytes) {
  const { data, width, height } = readPng(bytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export async function uploadPicture({ token }, kind, body) {
  const response = await fetch(`${backend.url}/functions/v1/pictures/${kind}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}
