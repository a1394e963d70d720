import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { TabFrame } from '@/components/layout/Frame';
import { openSupport } from '@/components/support/SupportButton';
import { Button, IconButton, layout, Notice } from '@/components/ui';
import { accountActions, useMembership } from '@/contexts/AccountContext';
import { useInView } from '@/hooks/platform/useInView';
import { useCounter } from '@/hooks/till/useCounter';
import { SIDE_SPACE, WIDTH } from '@/theme/metrics';
import { CardFinder } from './CardFinder';
import { CardSheet } from './CardSheet';
import { OutcomeCard } from './OutcomeCard';
import { QueueBanner } from './QueueBanner';
import { Viewfinder } from './Viewfinder';

export function ScanDesk() {
  const { notice } = useMembership();
  const inView = useInView();
  const counter = useCounter(inView);
  const { visit, outcome } = counter;

  return (
    <TabFrame
      title="Scan"
      actions={
        <>
          <IconButton icon="time-outline" label="Activity" onPress={() => router.navigate('/activity')} />
          <IconButton
            icon="help-circle-outline"
            label="Support"
            onPress={() => openSupport({ topic: 'scanning' })}
          />
          <IconButton
            icon="person-circle-outline"
            label="Account"
            onPress={() => router.navigate('/account')}
          />
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[layout.column, styles.desk]}>
          <Notice kind="warning" text={notice}>
            <Button kind="secondary" small label="OK" onPress={accountActions.dismissNotice} />
          </Notice>
          <QueueBanner />
          <CardFinder serving={Boolean(visit?.open)} onFound={counter.show}>
            <Viewfinder inView={inView} onCode={counter.onCode} />
            {outcome && <OutcomeCard key={outcome.id} outcome={outcome} counter={counter} />}
          </CardFinder>
        </View>
      </KeyboardAvoidingView>
      <CardSheet counter={counter} />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, gap: 12, maxWidth: WIDTH.page, paddingHorizontal: SIDE_SPACE.page, paddingBottom: 16 },
});
