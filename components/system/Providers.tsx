import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { AccountProvider } from '@/contexts/AccountContext';
import { THEMES } from '@/theme/paper';

export function Providers({ children }: PropsWithChildren) {
  return (
    <PaperProvider theme={THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <AccountProvider>{children}</AccountProvider>
      </KeyboardProvider>
    </PaperProvider>
  );
}
