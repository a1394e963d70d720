import partition from 'lodash/partition';
import { ActivityIndicator, View } from 'react-native';
import { Button, type ButtonProps, Card, Group, Heading, Icon, layout, Meta, Text } from '@/components/ui';
import { useTask } from '@/hooks/platform/useTask';
import type { useSituation } from '@/hooks/support/useSituation';
import { usePalette } from '@/hooks/theme/usePalette';
import type { Check } from '@/lib/support/checks';
import type { Fix } from '@/lib/support/troubles';
import { counted } from '@/lib/text/format';
import { Fold } from './Fold';
import { PlaceButton } from './PlaceButton';

type Tools = Omit<ReturnType<typeof useSituation>, 'situation'>;
type Step = [button: ButtonProps, outcome?: string | false];

function Remedy({ check: { fix, place }, camera, lookAgain }: Tools & { check: Check }) {
  const again = useTask(lookAgain);
  const retry = (label: string): Step => [
    { label, onPress: again.run, busy: again.busy },
    again.done && 'No change yet.',
  ];
  const fixes: Record<Fix, Step> = {
    check_again: retry('Check again'),
    send_now: retry('Send now'),
    allow_camera: [{ label: 'Allow camera', onPress: camera.ask }],
    open_settings: [{ label: 'Open settings', onPress: camera.openSettings }, camera.settingsHint],
  };
  if (!fix) return place && <PlaceButton place={place} />;
  const [button, outcome] = fixes[fix];
  return (
    <View style={layout.wrap} aria-live="polite">
      <Button kind="secondary" small {...button} />
      {outcome ? <Meta>{outcome}</Meta> : null}
    </View>
  );
}

function Mark({ state }: Pick<Check, 'state'>) {
  const { secondary } = usePalette();
  if (state === 'checking') return <ActivityIndicator aria-hidden size={20} color={secondary} />;
  if (state === 'unknown') return <Icon name="remove-circle-outline" tone="secondary" />;
  return state === 'good' ? (
    <Icon name="checkmark-circle" tone="accentText" />
  ) : (
    <Icon name="alert-circle" tone="warning" />
  );
}

/** The likeliest cause with its fix, a line for each other trouble, and one line for all the rest. */
export function Findings({ checks, ...tools }: Tools & { checks: Check[] }) {
  const { warningTint } = usePalette();
  const [[first, ...others], rest] = partition(checks, 'trouble');
  const checking = rest.some(({ state }) => state === 'checking');
  const passed = rest.filter(({ state }) => state === 'good').length;
  const summary = first ? `${counted(passed, 'other check')} passed` : 'No problem found';

  return (
    <View style={layout.stack}>
      {first && (
        <Card style={{ backgroundColor: warningTint }}>
          <View role="status" aria-live="polite" style={layout.tight}>
            <View style={layout.row}>
              <Mark state="fault" />
              <Heading style={layout.fill}>{first.title}</Heading>
            </View>
            <Text>{first.advice}</Text>
          </View>
          <Remedy key={first.trouble} check={first} {...tools} />
        </Card>
      )}
      {(others.length > 0 || checking || passed > 0) && (
        <Group>
          {others.map((check) => (
            <Fold key={check.label} label={check.title} lead={<Mark state="fault" />}>
              <Text tone="secondary">{check.advice}</Text>
              <Remedy check={check} {...tools} />
            </Fold>
          ))}
          {(checking || passed > 0) && (
            <Fold
              label={checking ? 'Checking…' : summary}
              lead={<Mark state={checking ? 'checking' : 'good'} />}
            >
              {rest.map((check) => (
                <View key={check.label} style={layout.row}>
                  <Mark state={check.state} />
                  <View style={layout.fill}>
                    <Text variant="label">{check.label}</Text>
                    <Meta>{check.title}</Meta>
                  </View>
                  <Remedy check={check} {...tools} />
                </View>
              ))}
            </Fold>
          )}
        </Group>
      )}
    </View>
  );
}
