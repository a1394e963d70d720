import { router } from 'expo-router';
import { View } from 'react-native';
import { type Design, offerText } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { Page } from '@/components/layout/Page';
import { Button, Card, layout, Loading, Meta, Notice, QrCode, Section, Text } from '@/components/ui';
import { useDesign } from '@/hooks/data/useDesign';
import { useTask } from '@/hooks/platform/useTask';
import { useShop } from '@/hooks/till/useTill';
import { A6, counterDisplayHtml, hasLongName, INVITATION } from '@/lib/design/counter-display';
import { isReadable, readableInk } from '@/lib/design/ink';
import { isLocalPicture } from '@/lib/design/picture-slot';
import type { DesignState } from '@/lib/design/state';
import { copyText } from '@/lib/platform/copy-and-share';
import { printPage, sharePage } from '@/lib/platform/print';
import { enrolUrl, pictureUrl } from '@/lib/shop/links';

function Poster({ design, url }: { design: Design; url: string }) {
  const { logo_url, color_bg } = design;
  const output = useTask(async (send: typeof printPage) =>
    send(await counterDisplayHtml(design, url, logo_url && pictureUrl(logo_url))),
  );
  const line = (variant: 'title' | 'bar' | 'heading' | 'meta', text: string) => (
    <Text variant={variant} center style={{ color: readableInk(design) }}>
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
        <View style={{ alignSelf: 'stretch' }}>
          {line(hasLongName(design) ? 'bar' : 'title', design.name)}
        </View>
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

function PosterWithNotes({
  state: { preview, unsaved, failure, partial },
  url,
}: {
  state: DesignState;
  url: string;
}) {
  // Offline, a logo that the device has no copy of would print as a gap.
  const lacksLogo = Boolean(failure) && (preview.logo_url ? !isLocalPicture(preview.logo_url) : partial);
  return (
    <>
      <Notice
        kind="warning"
        text={
          unsaved.length > 0 &&
          "Some design edits are not saved yet, so customers' cards may differ from this display."
        }
      >
        <Button small kind="secondary" label="Open Design" onPress={() => router.dismissTo('/design')} />
      </Notice>
      <Notice
        kind="warning"
        text={lacksLogo && 'If you have a logo, it is left out until the server can be reached.'}
      />
      <Notice
        kind="info"
        text={
          !isReadable(preview) &&
          "Your card's colours are hard to read together, so the text has another colour here."
        }
      />
      <Poster design={lacksLogo ? { ...preview, logo_url: null } : preview} url={url} />
    </>
  );
}

function PosterLink({ url }: { url: string }) {
  const copy = useTask(() => copyText(url));
  return (
    <Section title="For a website or a post">
      <Card>
        <Text>This link adds your card, just as the code does.</Text>
        <Meta selectable>{url}</Meta>
        <Button small kind="secondary" icon="copy-outline" label="Copy link" onPress={copy.run} />
      </Card>
      <Notice kind="success" text={copy.done && 'Link copied.'} />
      <Notice kind="error" text={copy.error} />
    </Section>
  );
}

export function CounterDisplay() {
  const url = enrolUrl(useShop().enrol_token);
  const { state } = useDesign();
  const known = state && (!state.partial || state.failure);
  return (
    <Page title="Counter display">
      <Text tone="secondary">Stand it by the till. Customers scan it and add your card with one tap.</Text>
      {known ? <PosterWithNotes state={state} url={url} /> : <Loading />}
      <PosterLink url={url} />
    </Page>
  );
}
