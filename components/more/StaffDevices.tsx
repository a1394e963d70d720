import { useState } from 'react';
import { Page } from '@/components/layout/Page';
import { Button, Confirm, Empty, Group, Loaded, Meta, Notice, Row, Section } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { type StaffDevice, useStaff } from '@/hooks/data/useStaff';
import { useNow } from '@/hooks/platform/useNow';
import { counted, day, timeAgo } from '@/lib/text/format';
import { InviteCodes } from './InviteCodes';

/** The server notes a contact only once a minute, so seconds would mislead. */
function lastContact({ last_contact_at: at }: StaffDevice, now: number) {
  if (!at) return 'No contact recorded yet';
  return `Last contact ${now - Date.parse(at) < 120_000 ? 'just now' : timeAgo(at, now)}`;
}

export function StaffDevices() {
  const { till } = useMembership();
  const { list, invite, cancelInvite, revoke } = useStaff();
  const [openedAt] = useState(() => till.now());
  const [leaving, setLeaving] = useState<StaffDevice>();
  const now = useNow() + till.status.clockGap;
  const joined = list.data?.devices.filter(({ created_at }) => Date.parse(created_at) > openedAt).at(-1);
  const unused = list.data?.invites.length;

  return (
    <Page title="Staff devices">
      <Loaded query={list}>
        {({ devices, invites }) => (
          <>
            <Section title="Invite codes">
              <InviteCodes invites={invites} onInvite={invite} onCancel={cancelInvite} />
            </Section>
            <Notice kind="success" text={joined && `${joined.device_name} has joined.`} />
            <Section title="Devices">
              {devices.length ? (
                <Group>
                  {devices.map((device) => (
                    <Row
                      key={device.id}
                      icon="phone-portrait-outline"
                      label={device.device_name}
                      detail={lastContact(device, now)}
                      trail={
                        <Button kind="secondary" small label="Revoke" onPress={() => setLeaving(device)} />
                      }
                    >
                      <Meta>
                        Joined {day(device.created_at)}
                        {device.app_version && ` · app ${device.app_version}`}
                      </Meta>
                    </Row>
                  ))}
                </Group>
              ) : (
                <Empty
                  icon="phone-portrait-outline"
                  title="No staff yet"
                  text="Staff can stamp, redeem and look up customers."
                />
              )}
            </Section>
          </>
        )}
      </Loaded>
      {leaving && (
        <Confirm
          title={`Revoke ${leaving.device_name}?`}
          text={
            'It is signed out on its next request. Scans that it has not sent yet will not count, and it lists them for you.' +
            (unused ? ` This also cancels your ${counted(unused, 'unused invite code')}.` : '')
          }
          action="Revoke access"
          onConfirm={() => revoke(leaving.id)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
