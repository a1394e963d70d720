import { Linking } from 'react-native';

// On the web expo-linking would replace the running till with the link. This opens a new tab.
export const openLink = async (url: string) => void (await Linking.openURL(url));
