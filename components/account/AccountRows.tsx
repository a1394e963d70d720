import { useState } from 'react';
import { Confirm, Group, Notice, Row } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { signOutOtherDevices } from '@/hooks/data/useAccountTasks';
import { DeleteAccount } from './DeleteAccount';
import { GiveUpShop } from './GiveUpShop';
import { LegalLinks } from './LegalLinks';
import { SignOutQuestion } from './SignOutQuestion';

export function AccountRows() {
  const account = useAccount();
  const [asking, setAsking] = useState<'signOut' | 'others' | 'delete'>();
  const [othersSignedOut, setOthersSignedOut] = useState(false);
  const close = () => setAsking(undefined);
  if (!('user' in account)) return null;
  const { email } = account.user;

  function ask(question: typeof asking) {
    setOthersSignedOut(false);
    setAsking(question);
  }

  return (
    <>
      <Group>
        <Row icon="log-out-outline" label="Sign out" detail={email} onPress={() => ask('signOut')} />
        <Row
          icon="lock-closed-outline"
          label="Sign out other devices"
          detail="For a lost phone or tablet"
          onPress={() => ask('others')}
        />
        <Row icon="trash-outline" tone="danger" label="Delete account" onPress={() => ask('delete')} />
      </Group>
      <Notice
        kind="success"
        text={othersSignedOut && 'Your other devices are signed out on their next request.'}
      />
      {account.phase === 'member' && account.member.role === 'owner' && <GiveUpShop />}
      <LegalLinks />
      {asking === 'signOut' && <SignOutQuestion onClose={close} />}
      {asking === 'others' && (
        <Confirm
          title="Sign out other devices?"
          text={`Every other device that uses ${email} has to sign in again, and keeps its unsent scans until then. If someone knows your password, reset it from the sign-in screen too.`}
          action="Sign them out"
          onConfirm={() => signOutOtherDevices().then(() => setOthersSignedOut(true))}
          onClose={close}
        />
      )}
      {asking === 'delete' && <DeleteAccount email={email} onClose={close} />}
    </>
  );
}
