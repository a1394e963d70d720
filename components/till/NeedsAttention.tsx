import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Card, layout, Meta, Notice, Section, Text } from '@/components/ui';
import { useTask } from '@/hooks/platform/useTask';
import { useTill } from '@/hooks/till/useTill';
import { counted } from '@/lib/text/format';
import type { RefusedEntry } from '@/lib/till/outbox';
import { describeAction } from '@/lib/till/outcome';
import { describeRefusal } from '@/lib/till/refusals';

const SHOWN = 20;

function Item({
  title,
  about,
  advice,
  children,
}: PropsWithChildren<{ title: string; about?: string; advice: string }>) {
  return (
    <Card>
      <View style={layout.tight}>
        <Text variant="heading" tone="danger">
          {title}
        </Text>
        {about ? <Text variant="label">{about}</Text> : null}
        <Text tone="secondary">{advice}</Text>
      </View>
      <View style={layout.wrap}>{children}</View>
    </Card>
  );
}

export function NeedsAttention() {
  const till = useTill();
  const { refused, damaged } = till.attention();
  const shown = refused.slice(0, SHOWN);
  const dismiss = useTask((what: RefusedEntry[] | 'damaged') => till.dismiss(what));
  const again = useTask(async (entry: RefusedEntry, count: number) => {
    // The subscription may have been renewed on another device.
    if (!till.canStamp()) await till.sync();
    if (till.canStamp()) await till.stamp(entry.action.serial, count, entry);
    else router.navigate('/subscription');
  });

  return (
    <Section title="Needs attention">
      <Notice kind="error" text={dismiss.error ?? again.error} />
      {damaged > 0 && (
        <Item
          title={`${counted(damaged, 'stored scan')} could not be read`}
          advice="If a customer is missing a stamp, give it again. All other scans are sent as usual."
        >
          <Button kind="secondary" small label="Dismiss" onPress={() => dismiss.run('damaged')} />
          <SupportButton topic="refused" />
        </Item>
      )}
      {shown.map((entry) => {
        const { action, reason } = entry;
        const { label, detail } = describeAction(till, action);
        return (
          <Item key={action.client_id} {...describeRefusal(reason)} about={`${label} · ${detail}`}>
            {reason === 'subscription_expired' && action.kind === 'stamp' && (
              <Button
                small
                label="Give again"
                busy={again.busy}
                onPress={() => again.run(entry, action.count)}
              />
            )}
            <Button kind="secondary" small label="Dismiss" onPress={() => dismiss.run([entry])} />
            <SupportButton topic="refused" action={action.client_id} />
          </Item>
        );
      })}
      {refused.length > SHOWN && (
        <Meta center>{refused.length - SHOWN} more follow as you deal with these.</Meta>
      )}
    </Section>
  );
}
