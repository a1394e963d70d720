import { pictureAddress } from '@rules/pictures';
import { settings } from '../platform/settings';

/** What the counter QR code holds. */
export const enrolUrl = (token: string) => `${settings.supabaseUrl}/functions/v1/enrol/${token}`;

/** A picture is stored as its path in the bucket, which survives a change of domain. Until then it is a local URI. */
export const pictureUrl = (path: string) =>
  isUnsent(path) ? path : pictureAddress(settings.supabaseUrl, path);

export const isUnsent = (picture: string) => picture.includes(':');
