import { useState } from 'react';
import { explain, Fault } from '@/lib/fault';
import { platform } from '@/lib/platform/device';
import { copyText, shareText } from '@/lib/platform/copy-and-share';
import { openLink } from '@/lib/platform/open-link';
import { settings } from '@/lib/platform/settings';
import { emailLink, type Link, supportLink } from '@/lib/support/link';
import { messageOf, planHandOver, subjectOf } from '@/lib/support/message';
import { readSupportSettings } from '@/lib/support/settings';
import { useTask } from '../platform/useTask';
import type { SupportDraft } from './useSupportDraft';

export const support = readSupportSettings(settings.support);

/** Hands the message to another app. An opened link proves nothing was sent, so nothing here says "sent". */
export function useHandOver({ draft, details }: SupportDraft) {
  const [result, setResult] = useState<{ kind: 'opened' | 'copied' | 'failed'; text: string }>();
  const { chat, email } = support;

  const { run } = useTask(async (job: () => Promise<typeof result | void>) => {
    setResult(
      (await job().catch((error: unknown) => ({ kind: 'failed', text: explain(error) }) as const)) ??
        undefined,
    );
  });

  function byLink(app: string, extra: string, linkTo: (text: string) => Link) {
    const plan = planHandOver(draft, extra, linkTo);
    const pasted = plan.way.startsWith('clipboard');
    const open = () =>
      run(async () => {
        if (pasted) await copyText(plan.text);
        await openLink(plan.url).catch(() => {
          throw new Fault('no_app', `${app} did not open. Your message is kept: try another way below.`);
        });
        const next = pasted ? 'Paste your message there, then send it.' : 'Send your message there.';
        return { kind: 'opened', text: `${app} opened. ${next}` };
      });
    return { ...plan, app, open };
  }

  const toChat =
    chat && byLink(chat.channel.name, details, (text) => supportLink(chat.setting, text, platform));
  // The other ways hand over no more than the preview shows.
  const shownDetails = toChat?.way === 'link_without_details' ? '' : details;
  const text = messageOf(draft, shownDetails);

  return {
    text,
    result,
    clearResult: () => setResult(undefined),
    chat: toChat,
    email: email
      ? byLink('E-mail', shownDetails, (body) => emailLink(email, subjectOf(draft), body))
      : undefined,
    copy: () => run(() => copyText(text).then(() => ({ kind: 'copied', text: 'Message copied.' }))),
    share: () => run(() => shareText(text)),
  };
}
export type HandOvers = ReturnType<typeof useHandOver>;
