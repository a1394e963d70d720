import { PNG } from 'pngjs';
import { newId } from './backend';

/** As another device would. */
export const saveElsewhere = (owner, changes, expected?) =>
  owner.call('save_design', { changes, expected, editor: newId(), edit: 1 });

export const [RED, GREEN, BLUE] = [0xff0000ff, 0x00ff00ff, 0x0000ffff];

/** Red, green and blue, from left to right. */
export function stripedPng(width, height) {
  const png = new PNG({ width, height });
  for (let i = 0; i < width * height; i++)
    png.data.writeUInt32BE([RED, GREEN, BLUE][Math.floor((3 * (i % width)) / width)], i * 4);
  return PNG.sync.write(png, { filterType: 1 });
}

export async function chooseFile(app, row, buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.row(row).click()]);
  await chooser.setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}

export async function choosePicture(app, row, png) {
  await chooseFile(app, row, png);
  await app.page.getByRole('img', { name: 'as cropped' }).waitFor();
}
