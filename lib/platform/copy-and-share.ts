import { setStringAsync } from 'expo-clipboard';
import { Share, type ShareAction } from 'react-native';
import { Fault } from '../fault';

export async function copyText(text: string) {
  const copied = await setStringAsync(text).catch(() => false);
  if (!copied) throw new Fault('no_clipboard', 'Could not copy. Select the text and copy it yourself.');
}

/** False when the user is known to have backed out, which Android never tells. */
export async function shareText(message: string) {
  const result: ShareAction | undefined = await Share.share({ message }).catch((cause: unknown) => {
    throw new Fault('no_share', 'Nothing was shared. Use Copy instead.', cause);
  });
  return result?.action !== Share.dismissedAction;
}
