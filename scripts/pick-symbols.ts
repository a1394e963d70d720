/** Writes the stamp symbols that the app and the passes share: a subset of @mdi/js, which is 2.8 MB whole. */
import { writeFileSync } from 'node:fs';
import * as icons from '@mdi/js';
import camelCase from 'lodash/camelCase';

// Shops store these names, so one may be added but never removed.
const GROUPS = {
  cafe: 'coffee coffee-to-go tea coffee-maker kettle cookie',
  bakery: 'food-croissant baguette bread-slice pretzel cupcake cake-variant',
  restaurant: 'silverware-fork-knife chef-hat pasta food-steak fish room-service',
  takeaway: 'hamburger pizza french-fries noodles taco food-takeout-box',
  ice_cream: 'ice-cream ice-pop snowflake fruit-cherries fruit-watermelon candy',
  bar: 'glass-cocktail glass-mug-variant glass-wine glass-flute bottle-wine liquor',
  hairdresser: 'content-cut hair-dryer face-woman mirror spray bottle-tonic',
  barber: 'mustache razor-double-edge razor-single-edge face-man bow-tie hat-fedora',
  beauty: 'spa lipstick flower lotion face-woman-shimmer candle',
  nails: 'shimmer hand-back-right brush diamond-stone palette butterfly',
  other: 'star heart check-bold gift crown paw',
};

const groups = Object.entries(GROUPS).map(([type, names]) => [type, names.split(' ')] as const);
const paths = groups.flatMap(([, names]) =>
  names.map((name) => {
    const path = (icons as Record<string, unknown>)[camelCase(`mdi-${name}`)];
    if (!path) throw new Error(`@mdi/js has no icon named ${name}.`);
    return [name, path];
  }),
);

const json = (entries: (readonly unknown[])[]) => JSON.stringify(Object.fromEntries(entries), null, 2);
writeFileSync(
  'supabase/functions/_shared/rules/symbols.ts',
  `// Written by \`npm run artwork\`. The paths are Material Design Icons by Pictogrammers (Apache-2.0), in a 24 × 24 box.
export const SYMBOL_GROUPS = ${json(groups).replace(/\[[^\]]+\]/g, (list) => list.replace(/\s+/g, ' '))};

export const SYMBOL_PATHS: Record<string, string> = ${json(paths)};
`,
);
