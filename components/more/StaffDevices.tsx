import { useState } from 'react';
import { Page } from '@/components/layout/Page';
import {
  Button,
  Card,
  Confirm,
  Empty,
  Group,
  Loaded,
  Meta,
  Notice,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { useStaff } from '@/hooks/data/useStaff';
import { day, dayAndTime } from '@/lib/text/format';

export function StaffDevices() {
  const { devices, invite, newInvite, revoke } = useStaff();
  const [leaving, setLeaving] = useState<{ id: string; device_name: string }>();

  return (
    <Page title="Staff devices">
      <Card>
        <Text tone="secondary">
          {'On their device, staff create their own account, choose "Join a shop" and type an invite code.'}
        </Text>
        {invite && (
          <>
            <Text variant="title" center selectable aria-live="polite" style={{ letterSpacing: 3 }}>
              {`${invite.code.slice(0, 4)}-${invite.code.slice(4)}`}
            </Text>
            <Meta center>Works once, until {dayAndTime(invite.expires_at)}.</Meta>
          </>
        )}
        <Notice kind="error" text={newInvite.error} />
        <Button
          kind={invite ? 'secondary' : 'primary'}
          label="New invite code"
          busy={newInvite.busy}
          onPress={newInvite.run}
        />
      </Card>
      <Section title="Devices">
        <Loaded query={devices}>
          {(list) =>
            list.length ? (
              <Group>
                {list.map((device) => (
                  <Row
                    key={device.id}
                    icon="phone-portrait-outline"
                    label={device.device_name}
                    detail={`Joined ${day(device.created_at)}`}
                    trail={
                      <Button kind="secondary" small label="Revoke" onPress={() => setLeaving(device)} />
                    }
                  />
                ))}
              </Group>
            ) : (
              <Empty
                icon="phone-portrait-outline"
                title="No staff yet"
                text="Staff can stamp, redeem and look up customers."
              />
            )
          }
        </Loaded>
      </Section>
      {leaving && (
        <Confirm
          title={`Revoke ${leaving.device_name}?`}
          text="It is signed out on its next request. Any scans that it has not sent yet will not count."
          action="Revoke access"
          onConfirm={() => revoke(leaving.id)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
