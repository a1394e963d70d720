import { View } from 'react-native';
import { ShopActivity, UnseenDoubles } from '@/components/customers/ShopActivity';
import { Page, useColumn } from '@/components/layout/Page';
import { Notice } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useShownDoubles } from '@/hooks/data/useShopActivity';
import { useKeptPlaces } from '@/hooks/platform/useKeptPlaces';
import { useTask } from '@/hooks/platform/useTask';
import { useSendNow, useTill } from '@/hooks/till/useTill';
import type { ScanAction } from '@/lib/till/protocol';
import { WIDTH } from '@/theme/metrics';
import { DeviceScans } from './DeviceScans';
import { NeedsAttention } from './NeedsAttention';

export function Activity() {
  const till = useTill();
  const { isOwner } = useMembership();
  const column = useColumn(WIDTH.form);
  const send = useSendNow();
  const undo = useTask((action: ScanAction) => till.undo(action));
  const failure = undo.error ?? (till.status.pending > 0 && send.error);

  const { refused, damaged } = till.attention();
  const refusals = useKeptPlaces(refused, ({ action }) => action.client_id);
  const doubles = useShownDoubles();
  // What comes while the page is open goes under the scans, or it would move their Undo buttons.
  const alarms = (late: boolean) => (
    <>
      <NeedsAttention
        refused={refusals.flatMap((place) => (place.late === late && place.now) || [])}
        damaged={late ? 0 : damaged}
      />
      <UnseenDoubles doubles={doubles.filter((place) => place.late === late).map(({ first }) => first)} />
    </>
  );

  return (
    <Page
      title="Activity"
      footer={
        failure && (
          <View style={column}>
            <Notice kind={undo.error ? 'error' : 'warning'} text={failure} />
          </View>
        )
      }
    >
      {alarms(false)}
      <DeviceScans sending={send.busy} onSend={send.run} onUndo={undo.run} />
      {alarms(true)}
      {isOwner && <ShopActivity />}
    </Page>
  );
}
