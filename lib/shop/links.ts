import { PICTURE_BUCKET } from '@rules/pictures';
import { settings } from '../platform/settings';

/** What the counter QR code holds. */
export const enrolUrl = (token: string) => `${settings.supabaseUrl}/functions/v1/enrol/${token}`;

/** A shop stores its pictures' addresses relative to the bucket, so that they survive a change of domain. */
export const pictureUrl = (path: string) =>
  path.startsWith('data:')
    ? path
    : `${settings.supabaseUrl}/storage/v1/object/public/${PICTURE_BUCKET}/${path}`;
