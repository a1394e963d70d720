import { openURL } from 'expo-linking';

/** Rejects when no app takes the link. `canOpenURL` would say no to apps that are installed. */
export const openLink = async (url: string) => void (await openURL(url));
