/** What a Google pass shows. What all of a shop's cards share is on its class, and each card is an object. */
import { cardCode } from '../rules/codes.ts';
import { type Design, passFace } from '../rules/pass-face.ts';
import { PICTURE_SIZES, pictureAddress } from '../rules/pictures.ts';
import { publicUrl, wallets } from '../settings.ts';
import { logoArt, stripArt } from './art.ts';
import type { PassCard } from './pass.ts';

export const idOf = (name: string) => `${wallets.google.get().issuer}.${name}`;
// Google reads some HTML in the bodies of messages and text modules.
export const plain = (text: string) => text.replace(/<(?=[a-z/!])/gi, '<\u200B');
const image = (path: string) => ({ sourceUri: { uri: pictureAddress(publicUrl, path) } });

export async function classOf(design: Design, beforeDrawing?: () => void) {
  const { reward, places } = passFace(design, { stamps: 0, rewards_open: 0 });
  return {
    id: idOf(design.id),
    issuerName: design.name,
    programName: 'Stamp card',
    programLogo: image(design.logo_url ?? (await logoArt(design, PICTURE_SIZES.logo, beforeDrawing)).path),
    hexBackgroundColor: design.color_bg,
    reviewStatus: 'UNDER_REVIEW',
    textModulesData: [{ id: 'reward', header: reward.label, body: plain(reward.value) }],
    merchantLocations: places,
  };
}

export async function objectOf(serial: string, card: PassCard, beforeDrawing?: () => void) {
  const { stamps, waiting } = passFace(card.design, card);
  return {
    id: idOf(serial),
    classId: idOf(card.design.id),
    state: 'ACTIVE',
    barcode: { type: 'QR_CODE', value: serial, alternateText: cardCode(serial) },
    loyaltyPoints: { label: stamps.label, balance: { string: stamps.value } },
    secondaryLoyaltyPoints: { label: waiting.label, balance: { string: waiting.value } },
    heroImage: image((await stripArt(card.design, card.stamps, beforeDrawing)).path),
  };
}
