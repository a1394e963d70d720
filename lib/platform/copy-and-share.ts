import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { Fault } from '../fault';

export async function copyText(text: string) {
  const copied = await setStringAsync(text).catch(() => false);
  if (!copied) throw new Fault('no_clipboard', 'Could not copy. Select the text and copy it yourself.');
}

export async function shareText(message: string) {
  await Share.share({ message }).catch(() => {
    throw new Fault('no_share', 'Nothing was shared. Use Copy instead.');
  });
}
