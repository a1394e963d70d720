import { Redirect, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { accountActions, useAccount } from '@/contexts/AccountContext';
import { useDesignSync } from '@/hooks/data/useDesign';
import { usePalette } from '@/hooks/theme/usePalette';
import { useBackgroundSync } from '@/hooks/till/useBackgroundSync';
import { hasServer } from '@/lib/platform/settings';
import { Crashed } from './Crashed';
import { NotSetUp } from './NotSetUp';

void SplashScreen.preventAutoHideAsync();

const screens = (...names: string[]) => names.map((name) => <Stack.Screen key={name} name={name} />);

/** Which screens exist for whom. A link to any other leads to `Home`. */
export function Routes() {
  const account = useAccount();
  const { phase } = account;
  const { page } = usePalette();
  useBackgroundSync();
  useDesignSync();

  useEffect(() => {
    if (phase !== 'starting') SplashScreen.hide();
  }, [phase]);

  if (!hasServer) return <NotSetUp />;
  if (phase === 'starting') return null;
  if (phase === 'unreadable') return <Crashed retry={accountActions.start} />;

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      {screens('index', 'support')}
      <Stack.Protected guard={phase === 'signedOut'}>{screens('sign-in')}</Stack.Protected>
      <Stack.Protected guard={phase === 'newcomer'}>{screens('onboarding')}</Stack.Protected>
      <Stack.Protected guard={phase === 'member'}>
        {screens('(tabs)', 'account', 'activity', 'subscription', 'customer/[id]', 'guide')}
        {screens('scan-options', 'counter-code')}
      </Stack.Protected>
      <Stack.Protected guard={phase === 'member' && account.member.role === 'owner'}>
        {screens('compose', 'choose-customer', 'reminder', 'counter-display', 'staff')}
        {screens('correct-card', 'move-card')}
      </Stack.Protected>
    </Stack>
  );
}

export function Home() {
  const account = useAccount();
  if (account.phase === 'member') return <Redirect href={account.newShop ? '/design' : '/scan'} />;
  return <Redirect href={account.phase === 'newcomer' ? '/onboarding' : '/sign-in'} />;
}
