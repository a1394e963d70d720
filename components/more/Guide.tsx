import { useState } from 'react';
import { View } from 'react-native';
import { stepBack } from '@/components/layout/Frame';
import { Page } from '@/components/layout/Page';
import { Button, Card, Disc, Heading, Icon, layout, Text } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';

const SLIDES = [
  {
    icon: 'color-palette-outline',
    title: 'Make the card yours',
    text: 'Choose colours, a logo, a stamp symbol and the reward under Design. It saves by itself, and every pass follows.',
  },
  {
    icon: 'qr-code-outline',
    title: 'Put up the counter display',
    text: 'Customers scan it and add your card to their wallet with one tap. They need no app and no account.',
  },
  {
    icon: 'scan-outline',
    title: 'Scan, tap, next',
    text: 'Point Scan at a card and tap +1 stamp. A full card becomes a reward, which waits until you redeem it.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'No signal? Keep stamping',
    text: 'Scans wait on the device and go out when it is back online. Invite staff under More to scan on several devices.',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Bring them back',
    text: 'Send everyone a message, send one regular an offer, or turn on the "We miss you" reminder.',
  },
] as const;

export function Guide() {
  const { accentText, hairline } = usePalette();
  const [step, setStep] = useState(0);
  const { icon, title, text } = SLIDES[step] ?? SLIDES[0];
  const last = step === SLIDES.length - 1;

  return (
    <Page title="Guide">
      <View
        accessible
        role="img"
        aria-label={`Step ${step + 1} of ${SLIDES.length}`}
        style={[layout.row, layout.tight]}
      >
        {SLIDES.map((slide, i) => (
          <View
            key={slide.title}
            style={{
              flex: 1,
              height: 4,
              borderRadius: 2,
              backgroundColor: i <= step ? accentText : hairline,
            }}
          />
        ))}
      </View>
      <Card aria-live="polite" style={[layout.center, { minHeight: 360, gap: 16, padding: 20 }]}>
        <Disc size={112}>
          <Icon name={icon} size={52} tone="accentText" />
        </Disc>
        <Heading variant="bar" center>
          {title}
        </Heading>
        <Text tone="secondary" center>
          {text}
        </Text>
      </Card>
      <View style={layout.row}>
        <Button
          kind="secondary"
          label="Previous"
          disabled={step === 0}
          style={layout.fill}
          onPress={() => setStep(step - 1)}
        />
        <Button
          label={last ? 'Done' : 'Next'}
          style={layout.fill}
          onPress={last ? stepBack : () => setStep(step + 1)}
        />
      </View>
    </Page>
  );
}
