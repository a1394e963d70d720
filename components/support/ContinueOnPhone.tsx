import { useState } from 'react';
import { Button, Meta, QrCode, Sheet, Text } from '@/components/ui';
import type { Draft } from '@/lib/support/draft';
import { planQrCode } from '@/lib/support/message';

export function ContinueOnPhone({ setting, app, draft }: { setting: string; app: string; draft: Draft }) {
  const [open, setOpen] = useState(false);
  const { url, text } = planQrCode(setting, draft);
  return (
    <>
      <Button
        kind="secondary"
        icon="qr-code-outline"
        label="Continue on my phone"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title="Scan with your phone"
        subtitle={`It opens the same chat in ${app}.`}
        onClose={() => setOpen(false)}
      >
        <QrCode value={url} size={240} label="QR code of the support chat" />
        <Meta center>{text ? 'It fills in:' : 'Start your message with this reference:'}</Meta>
        <Text center selectable>
          {text || draft.reference}
        </Text>
      </Sheet>
    </>
  );
}
