import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import type { UnsentList } from '@/lib/account/unsent-lists';
import { Fault } from '@/lib/fault';
import { FIELDS } from '@/lib/text/fields';
import { accountActions, signIn } from '@/services/account';
import { useScreenQuery } from './queries';

const accountKeys = {
  canGiveUpShop: ['account', 'can-give-up-shop'],
  unsent: (phase: string) => ['account', 'unsent', phase],
};

export const signOutOtherDevices = signIn.endOtherSessions;

export const useCanGiveUpShop = () =>
  useScreenQuery(accountKeys.canGiveUpShop, accountActions.canGiveUpShop).data === true;

/** Scans that wait for a sign-in belong on the sign-in screen only. */
export function useUnsentLists() {
  const { phase } = useAccount();
  const { data = [], refetch } = useQuery({
    queryKey: accountKeys.unsent(phase),
    queryFn: accountActions.unsentLists,
    gcTime: 0,
  });
  return {
    lists: data.filter(({ kind }) => kind === 'uncounted' || phase === 'signedOut'),
    discard: (list: UnsentList) => accountActions.discard(list).then(() => refetch()),
  };
}

/** An owner deletes their account with their password, or else with a code once one has been sent. */
export function useOwnerDeletion(email: string) {
  const request = { email, purpose: 'email' } as const;
  const [takeCode] = useState(() => signIn.codeEntry(request));
  const [byCode, setByCode] = useState<{ withheld?: string }>();
  const [typed, setTyped] = useState('');

  async function sendCode() {
    setByCode(await signIn.begin('email', email, ''));
    setTyped('');
  }

  async function deleteAccount() {
    const { data, error } = (byCode ? FIELDS.emailCode : FIELDS.password).safeParse(typed);
    if (error) throw new Fault('invalid', error.issues.map(({ message }) => message).join(' '));
    await accountActions.deleteAccount(() => (byCode ? takeCode(data) : signIn.withPassword(email, data)));
  }

  return { byCode, field: { value: typed, onChangeText: setTyped }, sendCode, deleteAccount };
}
