import { router } from 'expo-router';
import { useState } from 'react';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Page } from '@/components/layout/Page';
import { Button, Field, Loaded, Notice, Text, Toggle } from '@/components/ui';
import { type Reminder, useMessaging, useSaveReminder } from '@/hooks/data/useMessages';
import { useForm } from '@/hooks/platform/useForm';
import { FIELDS } from '@/lib/text/fields';
import { MessageField } from './MessageField';

function ReminderForm({ saved, paused }: { saved: Reminder; paused: boolean }) {
  const save = useSaveReminder();
  const [enabled, setEnabled] = useState(saved.enabled);
  const form = useForm(
    { days: FIELDS.absenceDays, text: FIELDS.message },
    (values) => save({ enabled, ...values }),
    {
      days: String(saved.days),
      text: saved.text,
    },
  );
  const unsaved = form.edited || enabled !== saved.enabled;
  return (
    <>
      <Toggle label="Send reminders" value={enabled} onChange={setEnabled} />
      <Notice
        kind="warning"
        title="Paused"
        text={enabled && paused && 'Reminders need a subscription. None go out until you have one.'}
      >
        <Button kind="secondary" small label="See plans" onPress={() => router.navigate('/subscription')} />
      </Notice>
      <Field
        label="Days of absence"
        hint="From 7 to 180."
        keyboardType="number-pad"
        {...form.field('days')}
      />
      <MessageField label="Reminder text" {...form.field('text')} />
      <Notice kind="error" text={form.error} />
      <Notice kind="success" text={form.done && !unsaved && 'Saved.'} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
      <LeaveGuard unsaved={unsaved} />
    </>
  );
}

export function ReminderSettings() {
  return (
    <Page title={'"We miss you" reminder'}>
      <Text tone="secondary">Goes once, in the daytime, to each customer who has stayed away this long.</Text>
      <Loaded query={useMessaging()}>
        {({ reminder, paused }) => <ReminderForm saved={reminder} paused={paused} />}
      </Loaded>
    </Page>
  );
}
