import { zipSync } from 'fflate';
import { sha1 } from 'hono/utils/crypto';
import { cardCode } from '../rules/codes.ts';
import { NEW_PHONE, passFace, VOID_FACE } from '../rules/pass-face.ts';
import { STRIP } from '../rules/strip.ts';
import { publicUrl, wallets } from '../settings.ts';
import { appleMessageFields } from './apple-messages.ts';
import { signManifest } from './apple-signature.ts';
import { type StoredArt, logoArt, stampsArt, VOID_BRAND } from './art.ts';
import type { Pass, PassCard } from './pass.ts';

// In points.
const ICON = 38;
const LOGO = 50;

const rgb = (hex: string) => `rgb(${[1, 3, 5].map((i) => parseInt(hex.slice(i, i + 2), 16)).join(', ')})`;
const encode = (value: object) => new TextEncoder().encode(JSON.stringify(value));

function content(serial: string, card: PassCard) {
  const { design } = card;
  const { stamps, reward, waiting, places } = passFace(design, card);
  const relevantText = card.rewards_open
    ? `A reward is waiting at ${design.name}`
    : `Collect a stamp at ${design.name}`;
  return {
    organizationName: design.name,
    description: `${design.name} stamp card`,
    logoText: design.name,
    backgroundColor: rgb(design.color_bg),
    foregroundColor: rgb(design.color_fg),
    labelColor: rgb(design.color_fg),
    barcodes: [
      {
        format: 'PKBarcodeFormatQR',
        message: serial,
        messageEncoding: 'iso-8859-1',
        altText: cardCode(serial),
      },
    ],
    locations: places.length ? places.map((place) => ({ ...place, relevantText })) : undefined,
    storeCard: {
      headerFields: [{ key: 'stamps', ...stamps }],
      secondaryFields: [
        { key: 'reward', ...reward },
        { key: 'waiting', ...waiting, textAlignment: 'PKTextAlignmentRight' },
      ],
      backFields: [
        ...appleMessageFields(card),
        { key: 'new-phone', ...NEW_PHONE },
        { key: 'issuer', label: 'Issued by', value: `${design.name}, with Stampfinch` },
        {
          key: 'notifications',
          label: 'Notifications',
          value: 'To stop messages, turn off Allow Notifications for this pass.',
        },
      ],
    },
  };
}

const VOID = {
  voided: true,
  organizationName: VOID_FACE.issuer,
  description: VOID_FACE.title,
  storeCard: { secondaryFields: [{ key: 'closed', ...VOID_FACE.notice }] },
};

/** One picture's files, each at so many pixels to a point. */
const atScales = (name: string, scales: number[], draw: (scale: number) => Promise<StoredArt>) =>
  scales.map(
    async (scale) => [`${name}${scale > 1 ? `@${scale}x` : ''}.png`, (await draw(scale)).png] as const,
  );

async function pictures(card: PassCard | null) {
  // No phone with Wallet has a 1x screen, but a pass without icon.png is invalid.
  const files = atScales('icon', [1, 2, 3], (scale) => logoArt(card?.design ?? VOID_BRAND, ICON * scale));
  if (card) {
    files.push(
      ...atScales('logo', [2, 3], (scale) => logoArt(card.design, LOGO * scale, { transparent: true })),
      ...atScales('strip', [2, 3], (scale) => stampsArt(card.design, card, STRIP, STRIP.width * scale)),
    );
  }
  return Object.fromEntries(await Promise.all(files));
}

/** The signed .pkpass file. */
export async function buildApplePass({ serial, secret, card }: Pass) {
  const { passType, team } = wallets.apple.get();
  const files = {
    ...(await pictures(card)),
    'pass.json': encode({
      formatVersion: 1,
      passTypeIdentifier: passType,
      teamIdentifier: team,
      serialNumber: serial,
      authenticationToken: secret,
      webServiceURL: `${publicUrl}/functions/v1/passes`,
      ...(card ? content(serial, card) : VOID),
    }),
  };
  const hashes = await Promise.all(
    Object.entries(files).map(async ([name, bytes]) => [name, await sha1(bytes)]),
  );
  const manifest = encode(Object.fromEntries(hashes));
  // The pictures are compressed already.
  return zipSync(
    { ...files, 'manifest.json': manifest, signature: await signManifest(manifest) },
    { level: 0 },
  );
}
