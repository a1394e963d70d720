import { Button, Confirm, Field, Notice } from '@/components/ui';
import { accountActions, useAccount } from '@/contexts/AccountContext';
import { useOwnerDeletion } from '@/hooks/data/useAccountTasks';
import { useTask } from '@/hooks/platform/useTask';
import { useTillIfAny } from '@/hooks/till/useTill';
import { deviceStoreName } from '@/lib/platform/store-name';
import { counted } from '@/lib/text/format';
import { CODE_INPUT } from './EnterCode';
import { PasswordField } from './PasswordField';

const WHAT_GOES = {
  owner:
    "Your account and your shop go for good, with every customer's card, stamps and rewards. Their passes are voided " +
    `and your staff lose access. A subscription goes on billing until you cancel it in ${deviceStoreName}.`,
  staff:
    'Your account goes for good, and you lose access to the shop. The stamps you gave stay on their cards.',
  none: 'Your account goes for good.',
};

export function DeleteAccount({ email, onClose }: { email: string; onClose(): void }) {
  const account = useAccount();
  const pending = useTillIfAny()?.status.pending;
  const role = account.phase === 'member' ? account.member.role : 'none';
  const { byCode, field, sendCode, deleteAccount } = useOwnerDeletion(email);
  const code = useTask(sendCode);

  return (
    <Confirm
      title="Delete your account?"
      text={WHAT_GOES[role] + (pending ? ` ${counted(pending, 'unsent scan')} will not count.` : '')}
      action="Delete for good"
      onConfirm={role === 'owner' ? deleteAccount : accountActions.deleteAccount}
      step={byCode}
      onClose={onClose}
    >
      {role === 'owner' && (
        <>
          {byCode ? (
            <Field {...CODE_INPUT} hint={byCode.withheld ?? `We sent a code to ${email}.`} {...field} />
          ) : (
            <PasswordField label="Password" isNew={false} {...field} />
          )}
          <Button
            kind="quiet"
            label={byCode ? 'Send a new code' : 'E-mail me a code instead'}
            busy={code.busy}
            onPress={code.run}
          />
          <Notice kind="error" text={code.error} />
        </>
      )}
    </Confirm>
  );
}
