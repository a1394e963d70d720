import { View } from 'react-native';
import { type Design, offerText } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { Page } from '@/components/layout/Page';
import { Button, Card, layout, Loaded, Notice, QrCode, Text } from '@/components/ui';
import { useDesign } from '@/hooks/data/useDesign';
import { useTask } from '@/hooks/platform/useTask';
import { useShop } from '@/hooks/till/useTill';
import { A6, counterDisplayHtml, INVITATION } from '@/lib/design/counter-display';
import { printPage, sharePage } from '@/lib/platform/print';
import { enrolUrl, pictureUrl } from '@/lib/shop/links';

function Display({ design }: { design: Design }) {
  const url = enrolUrl(useShop().enrol_token);
  const { logo_url, color_bg, color_fg } = design;
  const output = useTask(async (send: typeof printPage) =>
    send(await counterDisplayHtml(design, url, logo_url && pictureUrl(logo_url))),
  );
  const line = (variant: 'title' | 'heading' | 'meta', text: string) => (
    <Text variant={variant} center style={{ color: color_fg }}>
      {text}
    </Text>
  );
  const sheet = {
    ...layout.column,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    maxWidth: A6.width,
    minHeight: A6.height,
  } as const;

  return (
    <>
      <Card style={[sheet, { backgroundColor: color_bg }]}>
        {logo_url && <ShopLogo design={design} picture={logo_url} size={48} />}
        <View style={{ alignSelf: 'stretch' }}>{line('title', design.name)}</View>
        <View style={{ alignSelf: 'stretch' }}>
          {line('meta', offerText(design))}
          {line('heading', design.reward_text)}
        </View>
        <QrCode value={url} size={140} label="Counter QR code" />
        <View>
          {line('heading', INVITATION.title)}
          {line('meta', INVITATION.text)}
        </View>
      </Card>
      <Notice kind="error" text={output.error} />
      <Button
        icon="print-outline"
        label="Print on A6"
        busy={output.busy}
        onPress={() => output.run(printPage)}
      />
      <Button
        kind="secondary"
        icon="share-outline"
        label="Share as PDF"
        onPress={() => output.run(sharePage)}
      />
    </>
  );
}

export function CounterDisplay() {
  return (
    <Page title="Counter display">
      <Text tone="secondary">Stand it by the till. Customers scan it and add your card with one tap.</Text>
      <Loaded query={useDesign()}>{(design) => <Display design={design} />}</Loaded>
    </Page>
  );
}
