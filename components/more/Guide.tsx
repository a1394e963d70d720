import { useState } from 'react';
import { View } from 'react-native';
import { stepBack } from '@/components/layout/Frame';
import { Page } from '@/components/layout/Page';
import { Button, Card, Disc, Heading, Icon, layout, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { usePalette } from '@/hooks/theme/usePalette';

const SETTING_UP = [
  {
    icon: 'color-palette-outline',
    title: 'Make the card yours',
    text: 'Choose colours, a logo, a stamp symbol and the reward under Design. It saves by itself, and every pass follows.',
  },
  {
    icon: 'print-outline',
    title: 'Put up the counter display',
    text: 'Print it under More. Customers scan it and add your card to their wallet. They need no app and no account.',
  },
] as const;

const AT_THE_TILL = [
  {
    icon: 'scan-outline',
    title: 'Scan, tap, next',
    text: 'Point Scan at a card and tap +1 stamp. A full card becomes a reward, which waits until you redeem it. Undo takes back a wrong tap for 5 minutes.',
  },
  {
    icon: 'qr-code-outline',
    title: 'No card, or it will not scan?',
    text: 'Type their name, or the code under their QR code. For a new customer, tap the button beside that field and let them scan your screen.',
  },
  {
    icon: 'flash-outline',
    title: 'Quicker in a rush',
    text: 'Turn on Stamp on scan under Scan options, and an ordinary card needs no tap. A stamp, a reward and a refusal each have their own sound.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'No signal? Keep stamping',
    text: 'Scans wait on the device, and go out when it is online with the app open. Activity shows what was sent, and anything that was refused.',
  },
] as const;

const RUNNING_THE_SHOP = [
  {
    icon: 'people-outline',
    title: 'Add staff, and put things right',
    text: 'Invite staff under More. Under Customers you can correct a card, move it to a new phone, or remove it.',
  },
  {
    icon: 'chatbubble-outline',
    title: 'Bring them back',
    text: 'Send everyone a message, or turn on the "We miss you" reminder. An offer to one regular shows at the till until it is marked used.',
  },
] as const;

export function Guide() {
  const { accentText, hairline } = usePalette();
  const [step, setStep] = useState(0);
  const slides = useMembership().isOwner ? [...SETTING_UP, ...AT_THE_TILL, ...RUNNING_THE_SHOP] : AT_THE_TILL;
  const { icon, title, text } = slides[step]!;
  const last = step === slides.length - 1;

  return (
    <Page title="Guide">
      <View
        accessible
        role="img"
        aria-label={`Step ${step + 1} of ${slides.length}`}
        style={[layout.row, layout.tight]}
      >
        {slides.map((slide, i) => (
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
          repeats
          disabled={step === 0}
          style={layout.fill}
          onPress={() => setStep(step - 1)}
        />
        <Button
          key={String(last)}
          repeats={!last}
          label={last ? 'Done' : 'Next'}
          style={layout.fill}
          onPress={last ? stepBack : () => setStep(step + 1)}
        />
      </View>
    </Page>
  );
}
