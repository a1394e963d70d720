import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Icon, layout, Meta, Text, Touch } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTill } from '@/hooks/till/useTill';
import { counted } from '@/lib/text/format';
import { RADIUS, TOUCH } from '@/theme/metrics';

/** A send quicker than this shows no banner, so that the screen does not jump at every stamp. */
const SLOW_MS = 1000;

function useLasting(condition: boolean) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? SLOW_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

export function QueueBanner() {
  const { online, pending, sent, needAttention } = useTill().status;
  const { warningTint, card, hairline } = usePalette();
  const offline = online === false;
  const sending = useLasting(pending > 0) && !offline;
  const [headline, ...rest] = [
    offline && `Offline – ${pending} pending`,
    sending && `Sending – ${pending} pending`,
    needAttention > 0 && `Needs attention: ${counted(needAttention, 'scan')}`,
  ].filter(Boolean);
  if (!headline) return null;

  return (
    <Touch
      accessibilityHint="Opens the activity list"
      onPress={() => router.navigate('/activity')}
      style={[styles.banner, { backgroundColor: sending ? card : warningTint, borderColor: hairline }]}
    >
      <View style={layout.row} aria-live="polite">
        <Icon
          name={offline ? 'cloud-offline-outline' : sending ? 'cloud-upload-outline' : 'alert-circle-outline'}
          tone={sending ? 'accentText' : 'warning'}
        />
        <View style={layout.fill}>
          <Text variant="row">{headline}</Text>
          {rest.length > 0 && <Meta tone="warning">{rest}</Meta>}
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </View>
      {sending && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar indeterminate={sent === 0} progress={sent / (sent + pending)} />
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
