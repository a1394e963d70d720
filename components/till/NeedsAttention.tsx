import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Card, layout, Meta, Notice, Section, Text } from '@/components/ui';
import { useTask } from '@/hooks/platform/useTask';
import { useTill } from '@/hooks/till/useTill';
import { codeOf } from '@/lib/fault';
import { nameAction } from '@/lib/scan/action-words';
import { counted, customerName, dayAndTime } from '@/lib/text/format';
import type { RefusedItem } from '@/lib/till/till';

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

export function NeedsAttention({ refused, damaged }: { refused: RefusedItem[]; damaged: number }) {
  const till = useTill();
  const shown = refused.slice(0, SHOWN);
  const dismiss = useTask((what: RefusedItem[] | 'damaged') => till.dismiss(what));
  const again = useTask((item: RefusedItem) =>
    till.giveAgain(item).catch((error) => {
      if (codeOf(error) !== 'subscription_expired') throw error;
      router.navigate('/subscription');
    }),
  );
  if (!refused.length && !damaged) return null;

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
      {shown.map((item) => {
        const { action, actions, at, title, advice } = item;
        const about = [
          customerName(till.card(action.serial)),
          actions.map(nameAction).join(', '),
          dayAndTime(at),
        ];
        return (
          <Item key={action.client_id} title={title} about={about.join(' · ')} advice={advice}>
            {item.canGiveAgain && (
              <Button small label="Give again" busy={again.busy} onPress={() => again.run(item)} />
            )}
            <Button kind="secondary" small label="Dismiss" onPress={() => dismiss.run([item])} />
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
