import { router } from 'expo-router';
import { AccountRows } from '@/components/account/AccountRows';
import { UnsentScans } from '@/components/account/UnsentScans';
import { TabFrame } from '@/components/layout/Frame';
import { Scroller } from '@/components/layout/Page';
import { openSupport } from '@/components/support/SupportButton';
import { Group, Meta, Row, Section } from '@/components/ui';
import { useTill } from '@/hooks/till/useTill';
import { aboutDevice } from '@/lib/platform/device';
import { describeSubscription } from '@/lib/shop/subscription';

function SubscriptionRow() {
  const till = useTill();
  const standing = describeSubscription(till.status.shop.subscription, till.now());
  return (
    <Row
      icon="card-outline"
      label="Subscription"
      detail={standing}
      onPress={() => router.navigate('/subscription')}
    />
  );
}

export function MoreTab() {
  return (
    <TabFrame title="More">
      <Scroller>
        <UnsentScans />
        <Section title="Your shop">
          <Group>
            <Row
              icon="qr-code-outline"
              label="Counter display"
              detail="The QR code that gives customers their card"
              onPress={() => router.navigate('/counter-display')}
            />
            <Row
              icon="phone-portrait-outline"
              label="Staff devices"
              onPress={() => router.navigate('/staff')}
            />
            <SubscriptionRow />
          </Group>
        </Section>
        <Section title="Help">
          <Group>
            <Row icon="book-outline" label="Guide" onPress={() => router.navigate('/guide')} />
            <Row icon="help-circle-outline" label="Support" onPress={() => openSupport({ topic: 'other' })} />
          </Group>
        </Section>
        <Section title="Account">
          <AccountRows />
        </Section>
        <Meta center>Stampfinch {aboutDevice.app}</Meta>
      </Scroller>
    </TabFrame>
  );
}
