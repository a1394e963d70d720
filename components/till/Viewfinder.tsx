import { type BarcodeSettings, CameraView } from 'expo-camera';
import { memo, type PropsWithChildren, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button, Card, Empty, IconButton, layout, Notice, Text } from '@/components/ui';
import { useCameraAccess } from '@/hooks/platform/useCameraAccess';
import { usePalette } from '@/hooks/theme/usePalette';
import '@/lib/platform/decoder';
import { RADIUS } from '@/theme/metrics';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS = 'M2 24V12Q2 2 12 2h12M76 2h12q10 0 10 10v12M98 76v12q0 10-10 10H76M24 98H12Q2 98 2 88V76';

function NoCamera({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card style={styles.stage}>
      <ScrollView contentContainerStyle={styles.message}>
        <Empty
          icon="camera-outline"
          title={title}
          text="You can also type the card code, printed under the QR code on the pass."
        >
          {children}
        </Empty>
      </ScrollView>
    </Card>
  );
}

export const Viewfinder = memo(function Viewfinder({
  inView,
  onCode,
}: {
  inView: boolean;
  onCode(text: string): void;
}) {
  const { viewfinder, onViewfinder, scrim } = usePalette();
  const { permission, ask, openSettings, settingsHint } = useCameraAccess(inView);
  const [front, setFront] = useState(false);
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  const shade = { backgroundColor: scrim };

  if (permission && !permission.granted) {
    const denied = permission.status === 'denied';
    return (
      <NoCamera title={denied ? 'Camera access is off' : 'Allow the camera to scan cards'}>
        {permission.canAskAgain && <Button label="Allow camera" onPress={ask} />}
        {denied && <Button kind="secondary" label="Open settings" onPress={openSettings} />}
        <View style={layout.column}>
          <Notice kind="info" text={settingsHint} />
        </View>
      </NoCamera>
    );
  }
  if (broken) {
    return (
      <NoCamera title="The camera did not start">
        <Button kind="secondary" label="Try again" onPress={() => setBroken(false)} />
      </NoCamera>
    );
  }

  return (
    <View style={[styles.stage, { backgroundColor: viewfinder }]}>
      {inView && permission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing={front ? 'front' : 'back'}
          enableTorch={torch && !front}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setBroken(true)}
        />
      )}
      <View style={[layout.fill, layout.center]} aria-hidden>
        <Svg viewBox="0 0 100 100" width="62%" height="62%">
          <Path d={CORNERS} fill="none" stroke={onViewfinder} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={[layout.row, styles.controls]}>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          tone="onViewfinder"
          disabled={front}
          style={shade}
          onPress={() => setTorch(!torch)}
        />
        <Text variant="label" tone="onViewfinder" center style={[styles.prompt, shade]}>
          Point at the card
        </Text>
        <IconButton
          icon="camera-reverse-outline"
          label={front ? 'Use back camera' : 'Use front camera'}
          tone="onViewfinder"
          style={shade}
          onPress={() => setFront(!front)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, padding: 0, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  message: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
  controls: { justifyContent: 'space-between', padding: 12 },
  prompt: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
