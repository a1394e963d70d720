import { messages } from '@/services/messages';
import { usePages, useScreenQuery, useWrite } from './queries';
import { customerKeys } from './useCustomers';

export type { OpenOffer, Reminder } from '@/services/messages';

export const messageKeys = {
  all: ['messages'],
  list: () => [...messageKeys.all, 'list'],
  overview: () => [...messageKeys.all, 'overview'],
  sentAs: (clientId?: string) => [...messageKeys.all, 'sent', clientId],
  pass: (cardId: string) => [...customerKeys.one(cardId), 'pass'],
};

export const useSentMessages = () => usePages(messageKeys.list(), messages.list, ({ trying }) => trying > 0);

export const useMessaging = () => useScreenQuery(messageKeys.overview(), messages.overview);

export const useSaveReminder = () => useWrite(messages.saveReminder, { changes: [messageKeys.all] });

const OFFER_EFFECTS = { changes: [messageKeys.all, customerKeys.all], changesTill: true };

export const useSendMessage = () => useWrite(messages.send, OFFER_EFFECTS);

export const useWithdrawOffer = () => useWrite(messages.withdrawOffer, OFFER_EFFECTS);

/** A card's pass and its open offers. */
export const useCardPass = (cardId: string) =>
  useScreenQuery(
    messageKeys.pass(cardId),
    () => messages.cardPass(cardId),
    ({ update }) => update === 'sending' || update === 'retrying',
  );

export const useResendPass = (cardId: string) =>
  useWrite(() => messages.resendPass(cardId), { changes: [messageKeys.all, customerKeys.one(cardId)] });
