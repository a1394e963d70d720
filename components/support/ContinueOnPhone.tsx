import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Choices, Notice, QrCode, Sheet } from '@/components/ui';
import type { HandOvers } from '@/hooks/support/useHandOver';
import { qrSizeOn } from '@/lib/support/qr';
import { MessageText } from './MessagePreview';
import { HandOverResult, OtherWays } from './OtherWays';

/** In landscape, the code must still fit under the sheet's title. */
const SHEET_HEAD = 90;

export function ContinueOnPhone({ handOver }: { handOver: HandOvers }) {
  const { width, height } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  // Made once for each opening, so that a code does not change under the camera.
  const [codes, setCodes] = useState<ReturnType<HandOvers['showCodes']>>([]);
  const [chosen, setChosen] = useState<string>();
  const code = codes.find(({ app }) => app === chosen) ?? codes[0];

  function show() {
    setCodes(handOver.showCodes());
    setOpen(true);
  }

  const warning =
    code &&
    {
      all: undefined,
      part: 'Only the start of your words fits. Finish on your phone, or use a way below the code.',
      nothing: `${code.app} cannot fill in a message. Send a photo of the text below the code.`,
    }[code.carries];

  return (
    <>
      <Button kind="secondary" small icon="qr-code-outline" label="Continue on my phone" onPress={show} />
      {code && (
        <Sheet
          open={open}
          title="Scan this code"
          subtitle={`It opens ${code.app} on your phone.`}
          onClose={() => setOpen(false)}
        >
          {codes.length > 1 && (
            <Choices
              label="Send by"
              options={Object.fromEntries(codes.map(({ app }) => [app, app]))}
              value={code.app}
              onChange={setChosen}
            />
          )}
          <Notice kind="warning" text={warning} />
          <QrCode
            value={code.url}
            size={qrSizeOn(Math.min(width, height - SHEET_HEAD))}
            label="QR code of your message"
          />
          {warning && (
            <>
              <OtherWays handOver={handOver} />
              <HandOverResult handOver={handOver} />
            </>
          )}
          <MessageText text={code.text} />
        </Sheet>
      )}
    </>
  );
}
