import { pictureAddress } from '@rules/pictures';
import { isLocalPicture } from '../design/picture-slot';
import { settings } from '../platform/settings';

/** What the counter QR code holds. */
export const enrolUrl = (token: string) => `${settings.supabaseUrl}/functions/v1/enrol/${token}`;

export const pictureUrl = (path: string) =>
  isLocalPicture(path) ? path : pictureAddress(settings.supabaseUrl, path);
