import { useState } from 'react';
import { Button, Card, Choices, Labelled, Text, Toggle } from '@/components/ui';
import type { SupportDraft } from '@/hooks/support/useSupportDraft';
import { usePalette } from '@/hooks/theme/usePalette';
import { TOPICS } from '@/lib/support/topics';
import { RADIUS } from '@/theme/metrics';

export function MessagePreview({ message: { draft, edit }, text }: { message: SupportDraft; text: string }) {
  const { page } = usePalette();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Labelled label="Exactly what we hand over">
        <Card style={{ backgroundColor: page, borderRadius: RADIUS.control, padding: 12 }}>
          <Text variant="meta" selectable>
            {text}
          </Text>
        </Card>
      </Labelled>
      <Toggle
        label="Include device details"
        value={draft.withDetails}
        onChange={(withDetails) => edit({ withDetails })}
      />
      {choosing ? (
        <Choices label="Topic" options={TOPICS} value={draft.topic} onChange={(topic) => edit({ topic })} />
      ) : (
        <Button kind="quiet" label="Change topic" onPress={() => setChoosing(true)} />
      )}
    </>
  );
}
