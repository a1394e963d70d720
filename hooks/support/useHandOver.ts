import { useState } from 'react';
import { Fault } from '@/lib/fault';
import { copyText, shareText } from '@/lib/platform/copy-and-share';
import { platform } from '@/lib/platform/device';
import { openLink } from '@/lib/platform/open-link';
import { support } from '@/lib/platform/support';
import { displayAddress } from '@/lib/support/channels';
import type { Details } from '@/lib/support/details';
import { compactMessage, type HandOver, longMessage, planHandOver, subjectOf } from '@/lib/support/message';
import { chatLink, emailLink } from '@/lib/support/prefill';
import { planQrCode } from '@/lib/support/qr';
import { useTask } from '../platform/useTask';
import type { SupportDraft } from './useSupportDraft';

/** Hands the message to another app. An opened link proves nothing was sent, so nothing here says "sent". */
export function useHandOver({ draft, markHandedOver }: SupportDraft, details: Details) {
  const { chat, email } = support;
  const [nextStep, setNextStep] = useState<string>();

  /** A job answers with what the user has left to do, or with nothing if they backed out. */
  const task = useTask(async (job: () => Promise<string | undefined>) => {
    setNextStep(undefined);
    const next = await job();
    if (next) markHandedOver();
    setNextStep(next);
  });

  const byLink = (app: string, address: string, plan: HandOver) => ({
    ...plan,
    app,
    open: () =>
      task.run(async () => {
        if (plan.copiedBecause) await copyText(plan.text);
        await openLink(plan.url).catch((cause: unknown) => {
          throw new Fault('no_app', `Could not open ${app}. Use another way, or write to ${address}.`, cause);
        });
        const step = plan.copiedBecause ? 'Your message is copied. Paste and send it' : 'Send your message';
        return `${step} in ${app}, and we answer there.`;
      }),
  });

  const [long, compact] = [longMessage(draft, details), compactMessage(draft, details)];
  const toChat = chat && planHandOver([long, compact], (form) => chatLink(chat, form, platform));
  // The other ways hand over no more than the preview shows.
  const text = toChat?.text ?? long;
  const mailTo = (address: string) => (form: string) => emailLink(address, subjectOf(draft), form);

  function clear() {
    setNextStep(undefined);
    task.reset();
  }

  /** The chat's QR code, and one for e-mail too where the chat's can carry nothing. */
  function showCodes() {
    if (!chat) return [];
    const anyPhone = 'web';
    const toPhone = planQrCode(draft, details, (form) => chatLink(chat, form, anyPhone));
    const byMail = email && toPhone.carries === 'nothing' && planQrCode(draft, details, mailTo(email));
    clear();
    if (toPhone.carries !== 'part') markHandedOver();
    return [{ app: chat.app, ...toPhone }, ...(byMail ? [{ app: 'E-mail', ...byMail }] : [])];
  }

  return {
    text,
    nextStep,
    error: task.error,
    clear,
    showCodes,
    chat: toChat && byLink(chat.app, displayAddress(chat), toChat),
    email: email ? byLink('your mail app', email, planHandOver([text, compact], mailTo(email))) : undefined,
    copy: () => task.run(() => copyText(text).then(() => 'Message copied.')),
    share: () =>
      task.run(async () =>
        (await shareText(text)) ? 'Send your message in the app that you choose.' : undefined,
      ),
  };
}
export type HandOvers = ReturnType<typeof useHandOver>;
