import { useState } from 'react';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Choices, Field, Labelled, Notice, Section, Stepper, Text } from '@/components/ui';
import { accountActions, useAccount } from '@/contexts/AccountContext';
import { useForm } from '@/hooks/platform/useForm';
import { BUSINESS_TYPES, type BusinessType, GOAL } from '@/lib/shop/business-types';
import { FIELDS } from '@/lib/text/fields';
import { AccountRows } from './AccountRows';
import { UnsentScans } from './UnsentScans';

const PATHS = { start: 'Start a shop', join: 'Join a shop' };
const WORDS = {
  none: { title: 'Start or join a shop', hint: 'Owners start a shop. Staff join with an invite code.' },
  start: { title: 'Set up your shop', hint: 'Free for 30 days, with no payment details.' },
  join: { title: 'Join your team', hint: 'The owner makes your invite code under More → Staff devices.' },
};

export function Onboarding() {
  const account = useAccount();
  const [path, setPath] = useState<keyof typeof PATHS>();
  const [type, setType] = useState<BusinessType>('cafe');
  const [goal, setGoal] = useState(GOAL.usual);
  const start = useForm({ name: FIELDS.businessName }, ({ name }) =>
    accountActions.createShop({ name, type, stamp_goal: goal }),
  );
  const join = useForm({ code: FIELDS.inviteCode, device_name: FIELDS.deviceName }, accountActions.joinShop);
  if (account.phase !== 'newcomer') return null;
  const { title, hint } = WORDS[path ?? 'none'];

  return (
    <BrandedPage
      title={title}
      text={`${account.user.email} has no shop yet. If you expected one, sign out and try another address.`}
    >
      <UnsentScans />
      <Choices label="I want to" options={PATHS} value={path} onChange={setPath} />
      <Text tone="secondary">{hint}</Text>
      {path === 'start' && (
        <>
          <Field key="name" label="Business name" autoCapitalize="words" {...start.field('name')} />
          <Choices label="Business type" options={BUSINESS_TYPES} value={type} onChange={setType} />
          <Labelled label="Stamp goal" hint="How many stamps earn a reward. You can change it later.">
            <Stepper unit="stamps" value={goal} min={GOAL.min} max={GOAL.max} onChange={setGoal} />
          </Labelled>
          <Notice kind="error" text={start.error} />
          <Button label="Start free trial" busy={start.busy} onPress={start.submit} />
        </>
      )}
      {path === 'join' && (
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
          <Notice kind="error" text={join.error} />
          <Button label="Join shop" busy={join.busy} onPress={join.submit} />
        </>
      )}
      <SupportButton topic="setup" />
      <Section title="Account">
        <AccountRows />
      </Section>
    </BrandedPage>
  );
}
