import { del, get, keys, set } from 'idb-keyval';
import type { PictureFiles } from '../design/memory';

export const pictureFiles: PictureFiles = { names: keys, read: get, write: set, remove: del };
