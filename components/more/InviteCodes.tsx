import { View } from 'react-native';
import { Button, Card, layout, Meta, Notice, Text } from '@/components/ui';
import type { InviteCode } from '@/hooks/data/useStaff';
import { useTask } from '@/hooks/platform/useTask';
import { dayAndTime } from '@/lib/text/format';

interface Props {
  invites: InviteCode[];
  onInvite(): Promise<unknown>;
  onCancel(code: string): Promise<unknown>;
}

function UnusedCode({ code, expires_at, onCancel }: InviteCode & Pick<Props, 'onCancel'>) {
  const cancel = useTask(() => onCancel(code));
  return (
    <>
      <View style={[layout.wrap, { justifyContent: 'space-between' }]}>
        <View>
          <Text variant="title" selectable aria-live="polite" style={{ letterSpacing: 1 }}>
            {`${code.slice(0, 4)}-${code.slice(4)}`}
          </Text>
          <Meta>Until {dayAndTime(expires_at)}</Meta>
        </View>
        <Button kind="secondary" small label="Cancel" busy={cancel.busy} onPress={cancel.run} />
      </View>
      <Notice kind="error" text={cancel.error} />
    </>
  );
}

export function InviteCodes({ invites, onInvite, onCancel }: Props) {
  const invite = useTask(() => onInvite());
  return (
    <Card>
      <Text tone="secondary">
        {
          'On their device, staff create their own account, choose "Join a shop" and type a code. Each works once.'
        }
      </Text>
      <Button
        kind={invites.length ? 'secondary' : 'primary'}
        label="New invite code"
        busy={invite.busy}
        onPress={invite.run}
      />
      <Notice kind="error" text={invite.error} />
      {invites.map((unused) => (
        <UnusedCode key={unused.code} {...unused} onCancel={onCancel} />
      ))}
    </Card>
  );
}
