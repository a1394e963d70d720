import unionBy from 'lodash/unionBy';
import { useState } from 'react';

export interface Place<T> {
  /** As it first was. */
  first: T;
  /** As it is. Undefined once it has gone. */
  now?: T;
  /** It came after the list was first drawn. */
  late: boolean;
}

/** A place for each item, in the order in which they came and for good, so that no row slides under a finger. */
export function useKeptPlaces<T>(items: T[], idOf: (item: T) => string): Place<T>[] {
  const [seen, setSeen] = useState(items);
  const [atFirst] = useState(items.length);
  const all = unionBy(seen, items, idOf);
  if (all.length > seen.length) setSeen(all);

  const present = new Map(items.map((item) => [idOf(item), item]));
  return all.map((first, i) => ({ first, now: present.get(idOf(first)), late: i >= atFirst }));
}
