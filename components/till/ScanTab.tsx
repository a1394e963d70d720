import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { TabFrame } from '@/components/layout/Frame';
import { openSupport } from '@/components/support/SupportButton';
import { Button, IconButton, layout, Notice } from '@/components/ui';
import { accountActions, useMembership } from '@/contexts/AccountContext';
import { useInView } from '@/hooks/platform/useInView';
import { useScanFlow } from '@/hooks/till/useScanFlow';
import { SIDE_SPACE, WIDTH } from '@/theme/metrics';
import { CardFinder } from './CardFinder';
import { CardSheet } from './CardSheet';
import { OutcomeCard } from './OutcomeCard';
import { QueueBanner } from './QueueBanner';
import { Viewfinder } from './Viewfinder';

export function ScanTab() {
  const { notice } = useMembership();
  const inView = useInView();
  const flow = useScanFlow(inView);
  const { visit, outcome } = flow;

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
        <View style={[layout.column, styles.content]}>
          <Notice kind="warning" text={notice}>
            <Button kind="secondary" small label="OK" onPress={accountActions.dismissNotice} />
          </Notice>
          <QueueBanner />
          <CardFinder serving={Boolean(visit?.open)} onFound={flow.show}>
            <Viewfinder inView={inView} onCode={flow.onCode} />
            {outcome && <OutcomeCard key={outcome.id} outcome={outcome} flow={flow} />}
          </CardFinder>
        </View>
      </KeyboardAvoidingView>
      <CardSheet flow={flow} />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, maxWidth: WIDTH.page, paddingHorizontal: SIDE_SPACE.page, paddingBottom: 16 },
});
