import { router } from 'expo-router';
import { Button, type ButtonProps, Group, Notice, Row, Section } from '@/components/ui';
import { useCameraAccess } from '@/hooks/platform/useCameraAccess';
import { useForeground } from '@/hooks/platform/useForeground';
import { useServerProbe } from '@/hooks/support/useServerProbe';
import { useSendNow, useTillIfAny } from '@/hooks/till/useTill';
import { checkDevice, type Fix } from '@/lib/support/checks';

const LOOKS = {
  good: { icon: 'checkmark-circle', tone: 'accentText' },
  fault: { icon: 'alert-circle', tone: 'warning' },
  unknown: { icon: 'ellipse-outline', tone: 'secondary' },
} as const;

export function DeviceCheck({ canNavigate }: { canNavigate: boolean }) {
  const till = useTillIfAny();
  const probe = useServerProbe();
  const camera = useCameraAccess(useForeground());
  const send = useSendNow();

  const fixes: Record<Fix, ButtonProps | false> = {
    check_again: { label: 'Check again', onPress: () => probe.refetch() },
    send_now: { label: 'Send now', onPress: send.run, busy: send.busy },
    allow_camera: { label: 'Allow camera', onPress: camera.ask },
    open_settings: { label: 'Open settings', onPress: camera.openSettings },
    subscription: canNavigate && { label: 'Renew', onPress: () => router.navigate('/subscription') },
  };

  return (
    <Section title="This device">
      <Group>
        {checkDevice(probe.data ?? {}, camera.permission?.status, till).map(
          ({ label, state, detail, fix }) => {
            const button = fix && fixes[fix];
            const trail = button && <Button kind="secondary" small style={{ maxWidth: '45%' }} {...button} />;
            return <Row key={label} label={label} detail={detail} trail={trail} {...LOOKS[state]} />;
          },
        )}
      </Group>
      <Notice kind="warning" text={(till?.status.pending ? send.error : undefined) ?? camera.settingsHint} />
    </Section>
  );
}
