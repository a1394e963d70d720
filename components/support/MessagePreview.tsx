import { useState } from 'react';
import { Button, Card, Choices, Sheet, Text, Toggle } from '@/components/ui';
import type { SupportDraft } from '@/hooks/support/useSupportDraft';
import { usePalette } from '@/hooks/theme/usePalette';
import { TOPICS } from '@/lib/support/topics';
import { RADIUS } from '@/theme/metrics';

export function MessageText({ text }: { text: string }) {
  return (
    <Card style={{ backgroundColor: usePalette().page, borderRadius: RADIUS.control, padding: 12 }}>
      <Text variant="meta" selectable>
        {text}
      </Text>
    </Card>
  );
}

export function MessagePreview({ message: { draft, edit }, text }: { message: SupportDraft; text: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="quiet" icon="eye-outline" label="See the exact message" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title="Your message"
        subtitle="Nothing else leaves the app."
        onClose={() => setOpen(false)}
      >
        <MessageText text={text} />
        <Toggle
          label="Include device details"
          hint="They let us answer in one reply."
          value={draft.withDetails}
          onChange={(withDetails) => edit({ withDetails })}
        />
        <Choices label="Topic" options={TOPICS} value={draft.topic} onChange={(topic) => edit({ topic })} />
      </Sheet>
    </>
  );
}
