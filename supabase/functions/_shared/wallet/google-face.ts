/** What a Google pass shows. What all of a shop's cards share is on its class, and each card is an object. */
import { cardCode } from '../rules/codes.ts';
import { describeCard, type Design, NEW_PHONE, passFace, VOID_FACE } from '../rules/pass-face.ts';
import { pictureAddress } from '../rules/pictures.ts';
import { EMPTY_CARD, type Frame } from '../rules/strip.ts';
import { publicUrl, wallets } from '../settings.ts';
import { type StoredArt, logoArt, stampsArt, VOID_BRAND } from './art.ts';
import type { PassCard } from './pass.ts';

// Google's shapes: a hero of 1032 × 812 pixels, and a logo that it cuts to a circle.
const HERO_PIXELS = 1032;
const HERO: Frame = { width: 387, height: 304.5, margin: 20 };
const LOGO_PIXELS = 660;
const LOGO_MARGIN = 15;
// On a small screen Google cuts off a longer balance, and a label of more than nine letters.
const LONGEST_BALANCE = 7;

export const idOf = (name: string) => `${wallets.google.get().issuer}.${name}`;
// Google reads some HTML in the bodies of messages and text modules.
export const plain = (text: string) => text.replace(/<(?=[a-z/!])/gi, '<\u200B');

const image = ({ path }: StoredArt, description: string) => ({
  sourceUri: { uri: pictureAddress(publicUrl, path) },
  contentDescription: { defaultValue: { language: 'en', value: description } },
});
const textModule = (id: string, { label, value }: { label: string; value: string }) => ({
  id,
  header: label,
  body: plain(value),
});
const points = (label: string, value: string) => ({
  label,
  balance: { string: value.length > LONGEST_BALANCE ? value.replace(' of ', '/') : value },
});

const field = (fieldPath: string) => ({ firstValue: { fields: [{ fieldPath }] } });
// Google's own layout shows a text module only in the details.
const FRONT_ROWS = [
  {
    twoItems: {
      startItem: field('object.loyaltyPoints.balance'),
      endItem: field('object.secondaryLoyaltyPoints.balance'),
    },
  },
  { oneItem: { item: field("class.textModulesData['reward']") } },
];

export async function classOf(design: Design, beforeDrawing?: () => void) {
  const { reward, places } = passFace(design, EMPTY_CARD);
  return {
    id: idOf(design.id),
    issuerName: design.name,
    programName: 'Stamp card',
    programLogo: image(
      await logoArt(design, LOGO_PIXELS, { margin: LOGO_MARGIN, beforeDrawing }),
      design.name,
    ),
    hexBackgroundColor: design.color_bg,
    reviewStatus: 'UNDER_REVIEW',
    textModulesData: [textModule('reward', reward), textModule('new-phone', NEW_PHONE)],
    classTemplateInfo: { cardTemplateOverride: { cardRowTemplateInfos: FRONT_ROWS } },
    merchantLocations: places,
  };
}

/** Every card has the same fields, so that an update leaves nothing of the last one. */
export async function objectOf(serial: string, card: PassCard, beforeDrawing?: () => void) {
  const { design } = card;
  const { stamps, waiting } = passFace(design, card);
  return {
    id: idOf(serial),
    classId: idOf(design.id),
    state: 'ACTIVE',
    barcode: { type: 'QR_CODE', value: serial, alternateText: cardCode(serial) },
    loyaltyPoints: points(stamps.label, stamps.value),
    secondaryLoyaltyPoints: points('Rewards', waiting.value),
    heroImage: image(
      await stampsArt(design, card, HERO, HERO_PIXELS, beforeDrawing),
      describeCard(design, card),
    ),
  };
}

/** Takes the place of a closed shop's class, which Google never deletes. */
export const voidClassOf = async (shopId: string) => ({
  id: idOf(shopId),
  issuerName: VOID_FACE.issuer,
  programName: VOID_FACE.title,
  programLogo: image(await logoArt(VOID_BRAND, LOGO_PIXELS), VOID_FACE.issuer),
  hexBackgroundColor: VOID_BRAND.color_bg,
  reviewStatus: 'UNDER_REVIEW',
});

export const voidObjectOf = (serial: string, shopId: string) => ({
  id: idOf(serial),
  classId: idOf(shopId),
  state: 'INACTIVE',
  textModulesData: [textModule('closed', VOID_FACE.notice)],
});
