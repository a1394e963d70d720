import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Icon, layout, Meta, Text, Touch } from '@/components/ui';
import { useNow } from '@/hooks/platform/useNow';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTill } from '@/hooks/till/useTill';
import { describeQueue } from '@/lib/scan/status';
import { RADIUS, TOUCH } from '@/theme/metrics';

/** A send quicker than this is not mentioned, so that the banner does not flicker at every stamp. */
const SLOW_MS = 1000;

const LOOKS = {
  online: { icon: 'cloud-done-outline', warns: false },
  loading: { icon: 'cloud-download-outline', warns: false },
  sending: { icon: 'cloud-upload-outline', warns: false },
  offline: { icon: 'cloud-offline-outline', warns: true },
  server: { icon: 'construct-outline', warns: true },
  update: { icon: 'arrow-up-circle-outline', warns: true },
  attention: { icon: 'alert-circle-outline', warns: true },
} as const;

export const bannerShape = {
  ...layout.row,
  gap: 10,
  minHeight: TOUCH,
  paddingHorizontal: 14,
  paddingVertical: 6,
  borderWidth: 1,
  borderRadius: RADIUS.control,
};

function useLasting(condition: boolean) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? SLOW_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

/** Always there and always two lines high, so that no change of state moves a button. */
export function QueueBanner() {
  const till = useTill();
  const { warningTint, card, hairline } = usePalette();
  const { pending, sent } = till.status;
  useNow(5000);
  const { state, headline, detail, alarmed } = describeQueue(
    till.status,
    till.now(),
    useLasting(pending > 0),
  );
  const warns = LOOKS[state].warns || alarmed;

  return (
    <Touch
      accessibilityHint="Opens the activity list"
      onPress={() => router.navigate('/activity')}
      style={[bannerShape, { backgroundColor: warns ? warningTint : card, borderColor: hairline }]}
    >
      <Icon name={LOOKS[state].icon} tone={warns ? 'warning' : 'accentText'} />
      <View style={layout.fill}>
        <Text variant="row" aria-live="polite" oneLine>
          {headline}
        </Text>
        <Meta tone={alarmed ? 'warning' : 'secondary'} oneLine>
          {detail}
        </Meta>
      </View>
      {state === 'sending' && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar indeterminate={sent === 0} progress={sent / (sent + pending)} />
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
