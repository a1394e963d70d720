import { Button, Group, Notice, Row } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useCardPass, useResendPass } from '@/hooks/data/useMessages';
import { useTask } from '@/hooks/platform/useTask';
import { describePass, isFailing } from '@/lib/messages/pass-state';

/** Whether a card's pass is in a wallet and up to date. */
export function PassState({ cardId }: { cardId: string }) {
  const { isOwner } = useMembership();
  const pass = useCardPass(cardId).data;
  const resend = useTask(useResendPass(cardId));
  if (!pass) return null;

  return (
    <>
      <Group>
        <Row
          icon="wallet-outline"
          tone={pass.in_wallet && !isFailing(pass) ? 'accentText' : 'warning'}
          {...describePass(pass)}
        />
        {isOwner && pass.in_wallet && pass.update !== 'sending' && (
          <Button kind="quiet" label="Send update again" busy={resend.busy} onPress={() => resend.run()} />
        )}
      </Group>
      <Notice kind="error" text={resend.error} />
    </>
  );
}
