import { useState } from 'react';
import { Confirm, Group, Notice, Row } from '@/components/ui';
import { accountActions, useAccount } from '@/contexts/AccountContext';
import { useTask } from '@/hooks/platform/useTask';
import { useTillIfAny } from '@/hooks/till/useTill';
import { counted } from '@/lib/text/format';

const WHAT_GOES = {
  owner:
    "Your account and your shop go for good, with every customer's card, stamps and rewards. Their passes are voided " +
    'and your staff lose access. A subscription goes on billing until you cancel it in the App Store or Google Play.',
  staff:
    'Your account goes for good, and you lose access to the shop. The stamps you gave stay on their cards.',
  none: 'Your account goes for good.',
};

export function AccountRows() {
  const account = useAccount();
  const pending = useTillIfAny()?.status.pending ?? 0;
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const signOut = useTask(accountActions.signOut);
  const close = () => setAsking(undefined);
  const unsent = counted(pending, 'unsent scan');

  return (
    <>
      <Group>
        <Row
          icon="log-out-outline"
          label="Sign out"
          detail={'user' in account ? account.user.email : undefined}
          onPress={pending ? () => setAsking('signOut') : signOut.run}
        />
        <Row icon="trash-outline" tone="danger" label="Delete account" onPress={() => setAsking('delete')} />
      </Group>
      <Notice kind="error" text={signOut.error} />
      {asking === 'signOut' && (
        <Confirm
          title={`Sign out with ${unsent}?`}
          text="Unsent scans stay on this device, and count only once you sign in here again."
          action="Sign out anyway"
          onConfirm={accountActions.signOut}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Confirm
          title="Delete your account?"
          text={
            WHAT_GOES[account.phase === 'member' ? account.member.role : 'none'] +
            (pending ? ` ${unsent} will not count.` : '')
          }
          action="Delete for good"
          onConfirm={accountActions.deleteAccount}
          onClose={close}
        />
      )}
    </>
  );
}
