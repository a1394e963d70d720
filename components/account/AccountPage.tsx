import { Page } from '@/components/layout/Page';
import { Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useShop } from '@/hooks/till/useTill';
import { AccountRows } from './AccountRows';
import { UnsentScans } from './UnsentScans';

/** Staff have no More tab, so Scan's header leads here. */
export function AccountPage() {
  const { member } = useMembership();
  return (
    <Page title="Account">
      <Text tone="secondary">{`${useShop().name} · ${member.device_name}`}</Text>
      <UnsentScans />
      <AccountRows />
    </Page>
  );
}
