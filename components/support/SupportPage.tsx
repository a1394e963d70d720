import { View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Card, layout, Loading, Section, Text } from '@/components/ui';
import { useHandOver } from '@/hooks/support/useHandOver';
import { type SupportEntry, type SupportDraft, useSupportDraft } from '@/hooks/support/useSupportDraft';
import { ANSWERS, TOPICS } from '@/lib/support/topics';
import { ContactCard } from './ContactCard';
import { DeviceCheck } from './DeviceCheck';
import { MessagePreview } from './MessagePreview';

function Sections({ message, canNavigate }: { message: SupportDraft; canNavigate: boolean }) {
  const handOver = useHandOver(message);
  const { topic } = message.draft;
  return (
    <>
      <ContactCard message={message} handOver={handOver}>
        <MessagePreview message={message} text={handOver.text} />
      </ContactCard>
      <DeviceCheck canNavigate={canNavigate} />
      <Section title={`Quick answers: ${TOPICS[topic]}`}>
        <Card style={layout.form}>
          {Object.entries(ANSWERS[topic]).map(([question, answer]) => (
            <View key={question}>
              <Text variant="row">{question}</Text>
              <Text tone="secondary">{answer}</Text>
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
}

/** With `onBack` it stands outside the navigator, as on the crash screen. */
export function SupportPage({ onBack, ...entry }: SupportEntry & { onBack?(): void }) {
  const message = useSupportDraft(entry);
  return (
    <Page title="Support" onBack={onBack}>
      {message ? <Sections message={message} canNavigate={!onBack} /> : <Loading />}
    </Page>
  );
}
