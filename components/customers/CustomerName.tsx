import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { cardCode } from '@rules/codes';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Button, Field, Heading, IconButton, layout, Meta } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { type Customer, useRename } from '@/hooks/data/useCustomers';
import { useForm } from '@/hooks/platform/useForm';
import { FIELDS } from '@/lib/text/fields';
import { customerName, lastVisit } from '@/lib/text/format';

function NameForm({
  customer,
  autoFocus,
  onSaved,
}: {
  customer: Customer;
  autoFocus: boolean;
  onSaved(): void;
}) {
  const rename = useRename(customer.id);
  const saved = { name: customer.display_name ?? '' };
  const form = useForm({ name: FIELDS.customerName }, ({ name }) => rename(name).then(onSaved), saved);
  const field = form.field('name');

  // A move replaces this page without leaving it, so nothing would ask about a name that was typed.
  const focused = useIsFocused();
  const saveTyped = useEffectEvent(() => void (form.edited && form.submit()));
  useEffect(() => {
    if (!focused) saveTyped();
  }, [focused]);

  return (
    <>
      <Field
        label="Name"
        placeholder="Only your shop sees it"
        autoCapitalize="words"
        autoFocus={autoFocus}
        returnKeyType="done"
        {...field}
        error={field.error ?? form.error}
      />
      {form.edited && <Button label="Save name" busy={form.busy} onPress={form.submit} />}
      <LeaveGuard unsaved={form.edited} />
    </>
  );
}

/** Whose card it is. The owner gets the name's field at once while it has none, and after that on request. */
export function CustomerName({ customer }: { customer: Customer }) {
  const { isOwner, till } = useMembership();
  const [editing, setEditing] = useState(false);
  const [editable, named] = [isOwner && !customer.deleted, customer.display_name !== null];
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Heading level={1} variant="title">
            {customerName(customer)}
          </Heading>
          <Meta>{`Card ${cardCode(customer.serial)} · ${lastVisit(customer.last_visit_at, till.now())}`}</Meta>
        </View>
        {editable && named && (
          <IconButton
            icon={editing ? 'close' : 'pencil-outline'}
            label={editing ? 'Keep the name' : 'Edit name'}
            onPress={() => setEditing(!editing)}
          />
        )}
      </View>
      {editable && (editing || !named) && (
        <NameForm customer={customer} autoFocus={editing} onSaved={() => setEditing(false)} />
      )}
    </>
  );
}
