import { z } from 'zod';
import { callAsService } from '../_shared/database.ts';
import { pictureBucket } from '../_shared/pictures.ts';

const SLICES_PER_RUN = 50;

/** A shop stays on the list until nothing is left of it, so whatever fails here is tried again. Answers whether there is more. */
export async function clearClosedShops() {
  for (let slices = 1; await callAsService('clear_closed_shop', z.boolean()); slices++) {
    if (slices === SLICES_PER_RUN) return true;
  }
  const paths = await callAsService('tidy_closed_shops', z.array(z.string()));
  if (paths.length) await pictureBucket().remove(paths);
  return false;
}
