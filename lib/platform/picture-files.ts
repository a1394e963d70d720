import { Directory, File, Paths } from 'expo-file-system';
import type { PictureFiles } from '../design/memory';

/** Not in the cache folder, which the system may empty before a picture has been sent. */
function folder() {
  const pictures = new Directory(Paths.document, 'pictures');
  pictures.create({ idempotent: true });
  return pictures;
}

export const pictureFiles: PictureFiles = {
  names: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.text() : undefined;
  },
  write: async (name, text) => new File(folder(), name).write(text),
  remove: async (name) => new File(folder(), name).delete(),
};
