import { useState } from 'react';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Choices, Field, Labelled, Notice, Section, Stepper } from '@/components/ui';
import { accountActions, useAccount } from '@/contexts/AccountContext';
import { useForm } from '@/hooks/platform/useForm';
import { BUSINESS_TYPES, type BusinessType, GOAL } from '@/lib/shop/business-types';
import { FIELDS } from '@/lib/text/fields';
import { AccountRows } from './AccountRows';

const PATHS = { start: 'Start a shop', join: 'Join a shop' };

export function Onboarding() {
  const account = useAccount();
  const [path, setPath] = useState<keyof typeof PATHS>('start');
  const [type, setType] = useState<BusinessType>('cafe');
  const [goal, setGoal] = useState(GOAL.usual);
  const start = useForm({ name: FIELDS.businessName }, ({ name }) =>
    accountActions.createShop({ name, type, stamp_goal: goal }),
  );
  const join = useForm({ code: FIELDS.inviteCode, device_name: FIELDS.deviceName }, accountActions.joinShop);
  const starting = path === 'start';
  const form = starting ? start : join;

  return (
    <BrandedPage
      title={starting ? 'Set up your shop' : 'Join your team'}
      text={
        starting
          ? 'Free for 30 days, with no payment details.'
          : 'The owner makes your invite code under More → Staff devices.'
      }
    >
      <Notice kind="warning" text={account.phase === 'newcomer' && account.notice} />
      <Choices label="I want to" options={PATHS} value={path} onChange={setPath} />
      {starting ? (
        <>
          <Field key="name" label="Business name" autoCapitalize="words" {...start.field('name')} />
          <Choices label="Business type" options={BUSINESS_TYPES} value={type} onChange={setType} />
          <Labelled label="Stamp goal" hint="How many stamps earn a reward. You can change it later.">
            <Stepper unit="stamps" value={goal} min={GOAL.min} max={GOAL.max} onChange={setGoal} />
          </Labelled>
        </>
      ) : (
        <>
          <Field
            key="code"
            label="Invite code"
            autoCapitalize="characters"
            autoCorrect={false}
            {...join.field('code')}
          />
          <Field
            label="Device name"
            hint="The owner sees it beside each stamp you give."
            {...join.field('device_name')}
          />
        </>
      )}
      <Notice kind="error" text={form.error} />
      <Button label={starting ? 'Start free trial' : 'Join shop'} busy={form.busy} onPress={form.submit} />
      <SupportButton topic="setup" />
      <Section title="Account">
        <AccountRows />
      </Section>
    </BrandedPage>
  );
}
