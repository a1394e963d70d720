import { Confirm, Notice } from '@/components/ui';
import { accountActions } from '@/contexts/AccountContext';
import { useUnsavedDesign } from '@/hooks/data/useDesign';
import { useTillIfAny } from '@/hooks/till/useTill';
import { isCutOff } from '@/lib/connection';
import { counted } from '@/lib/text/format';

export function SignOutQuestion({ onClose }: { onClose(): void }) {
  const { pending = 0, connection = 'unknown' } = useTillIfAny()?.status ?? {};
  const unsavedDesign = useUnsavedDesign();
  const warnings = [
    unsavedDesign && 'Unsaved design edits stay on this device, and go out only once you sign in here again.',
    isCutOff(connection) && 'This device is offline. You cannot sign in again until it has a network.',
    pending > 0 && 'Unsent scans stay on this device, and count only once you sign in here again.',
  ].filter((warning) => warning !== false);

  return (
    <Confirm
      title={pending ? `Sign out with ${counted(pending, 'unsent scan')}?` : 'Sign out?'}
      text="Signing in again takes a network, and your password or an e-mailed code."
      kind={warnings.length ? 'danger' : 'primary'}
      action={warnings.length ? 'Sign out anyway' : 'Sign out'}
      onConfirm={accountActions.signOut}
      onClose={onClose}
    >
      {warnings.map((warning) => (
        <Notice key={warning} kind="warning" text={warning} />
      ))}
    </Confirm>
  );
}
