import { type BarcodeSettings, type CameraType, CameraView } from 'expo-camera';
import { memo, type PropsWithChildren, type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button, Card, Empty, IconButton, layout, Notice, Text } from '@/components/ui';
import { useCameraAccess } from '@/hooks/platform/useCameraAccess';
import { usePalette } from '@/hooks/theme/usePalette';
import { useScanOptions } from '@/hooks/till/useScanOptions';
import '@/lib/platform/decoder';
import type { ScanFlow } from '@/lib/scan/flow';
import { RADIUS } from '@/theme/metrics';
import { ShopWarnings } from './ShopWarnings';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS = 'M2 24V12Q2 2 12 2h12M76 2h12q10 0 10 10v12M98 76v12q0 10-10 10H76M24 98H12Q2 98 2 88V76';
const OTHER_LENS = { back: 'front', front: 'back' } as const;
/**
 * A Pro iPhone cannot focus under about 20 cm, so the code must fill the frame from further away. iOS takes this
 * as a power of its greatest zoom: 1.4× to 1.9×.
 */
const BACK_ZOOM = Platform.OS === 'ios' ? 0.12 : 0;

function NoCamera({ title, warnings, children }: PropsWithChildren<{ title: string; warnings: ReactNode }>) {
  return (
    <View style={layout.fill}>
      <Card style={styles.noCamera}>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.message}>
          <Empty
            icon="camera-outline"
            title={title}
            text="You can also type the card code, printed under the QR code on the pass."
          >
            {children}
          </Empty>
        </ScrollView>
        {warnings}
      </Card>
    </View>
  );
}

interface Props {
  inView: boolean;
  flow: ScanFlow;
  /** They go under its buttons, which they would push down from above. */
  withWarnings: boolean;
}

export const Viewfinder = memo(function Viewfinder({ inView, flow, withWarnings }: Props) {
  const { viewfinder, onViewfinder, scrim } = usePalette();
  const { permission, ask, openSettings, settingsHint } = useCameraAccess(inView);
  const [options, changeOptions] = useScanOptions();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState<CameraType[]>([]);
  // Many counter tablets have one camera, and Android does not fall back to it.
  const chosen = options?.lens ?? 'back';
  const lens = failed.includes(chosen) ? OTHER_LENS[chosen] : chosen;
  const front = lens === 'front';
  const prompt = options?.stampOnScan ? 'Stamp on scan is on' : 'Point at the card';
  const shade = { backgroundColor: scrim };
  const warnings = <View style={styles.warnings}>{withWarnings && <ShopWarnings />}</View>;

  if (permission && !permission.granted) {
    const denied = permission.status === 'denied';
    return (
      <NoCamera
        warnings={warnings}
        title={denied ? 'Camera access is off' : 'Allow the camera to scan cards'}
      >
        {permission.canAskAgain && <Button label="Allow camera" onPress={ask} />}
        {denied && <Button kind="secondary" label="Open settings" onPress={openSettings} />}
        <View style={layout.column}>
          <Notice kind="info" text={settingsHint} />
        </View>
      </NoCamera>
    );
  }
  if (failed.includes(lens)) {
    return (
      <NoCamera warnings={warnings} title="The camera did not start">
        <Button kind="secondary" label="Try again" onPress={() => setFailed([])} />
      </NoCamera>
    );
  }

  return (
    <View style={[styles.stage, { backgroundColor: viewfinder }]}>
      {inView && permission && options && (
        <CameraView
          key={lens}
          style={StyleSheet.absoluteFill}
          facing={lens}
          zoom={front ? 0 : BACK_ZOOM}
          enableTorch={torch && !front}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => flow.fromCamera(data)}
          onCameraReady={() => flow.cameraStarted()}
          onMountError={() => setFailed([...failed, lens])}
        />
      )}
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
          {prompt}
        </Text>
        <IconButton
          icon="camera-reverse-outline"
          label={`Use ${OTHER_LENS[lens]} camera`}
          tone="onViewfinder"
          style={shade}
          onPress={() => {
            setFailed([]);
            changeOptions({ lens: OTHER_LENS[lens] });
          }}
        />
      </View>
      {warnings}
      <View style={[layout.center, styles.aim]} aria-hidden>
        <Svg viewBox="0 0 100 100" width="72%" height="88%">
          <Path d={CORNERS} fill="none" stroke={onViewfinder} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  noCamera: { flexShrink: 1, gap: 0, padding: 0, overflow: 'hidden' },
  stage: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  message: { flexGrow: 0, paddingHorizontal: 12 },
  warnings: { gap: 8, paddingHorizontal: 8, paddingBottom: 8 },
  controls: { justifyContent: 'space-between', padding: 8, gap: 8 },
  // Clear of a confirmation.
  aim: { flex: 0.66 },
  prompt: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
