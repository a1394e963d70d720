import { compare, validate } from 'compare-versions';
import { Refusal } from '../_shared/http.ts';
import { minAppVersion } from '../_shared/settings.ts';

/** The one release that does not say which it is. */
const FIRST_RELEASE = '1.0.0';

// A mistyped secret must not stop every till.
const oldest = minAppVersion && validate(minAppVersion) ? minAppVersion : undefined;
if (oldest !== minAppVersion) console.error('MIN_APP_VERSION is ignored: it is not a version such as 1.1.0.');

export function refuseOldApp(version = '') {
  if (oldest && compare(validate(version) ? version : FIRST_RELEASE, oldest, '<'))
    throw new Refusal(
      426,
      'update_required',
      'This version of the app is too old. Update it to send its scans.',
    );
}
