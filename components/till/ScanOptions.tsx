import { router } from 'expo-router';
import { View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Button, Card, Group, layout, Row, Toggle } from '@/components/ui';
import { useTask } from '@/hooks/platform/useTask';
import { useScanOptions } from '@/hooks/till/useScanOptions';
import { playTone } from '@/lib/platform/feedback';

const SAMPLES = [
  ['stamp', 'Stamp'],
  ['reward', 'Reward'],
  ['refusal', 'Refused'],
  ['look', 'Look at the screen'],
] as const;

export function ScanOptions() {
  const [options, change] = useScanOptions();
  const play = useTask(playTone);

  return (
    <Page title="Scan options">
      {options && (
        <>
          <Card style={{ paddingVertical: 4 }}>
            <Toggle
              label="Stamp on scan"
              hint="A scanned card gets one stamp with no tap. It still opens when there is something to decide, such as a reward, an offer or a second visit."
              value={options.stampOnScan}
              onChange={(stampOnScan) => change({ stampOnScan })}
            />
          </Card>
          <Card style={{ paddingTop: 4, gap: 4 }}>
            <Toggle
              label="Sound"
              hint="Plays over your music, at the media volume. Tap a tone to hear it."
              value={options.sound}
              onChange={(sound) => change({ sound })}
            />
            <View style={layout.wrap}>
              {SAMPLES.map(([cue, label]) => (
                <Button
                  key={cue}
                  kind="secondary"
                  small
                  repeats
                  icon="play"
                  style={{ flexGrow: 1 }}
                  label={label}
                  onPress={() => play.run(cue)}
                />
              ))}
            </View>
          </Card>
        </>
      )}
      <Group>
        <Row
          icon="barcode-outline"
          label="Keyboard scanners need no setup"
          detail="Pair one or plug it in, and scan while Scan is open."
        />
        <Row icon="book-outline" label="Guide" onPress={() => router.navigate('/guide')} />
      </Group>
    </Page>
  );
}
