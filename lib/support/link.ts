import type { Platform } from './channels';
import { chatLink } from './prefill';
import { readChannel } from './settings';

/** The link that the app would open for this setting, with `text` typed in. Throws on a bad setting. */
export const supportLink = (setting: string, text: string, platform: Platform) =>
  chatLink(readChannel(setting), text, platform);
