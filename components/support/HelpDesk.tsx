import { View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Card, layout, Loading, Section, Text } from '@/components/ui';
import { useHandOver } from '@/hooks/support/useHandOver';
import { type SupportEntry, type ChatOpener, useChatOpener } from '@/hooks/support/useChatOpener';
import { ANSWERS, TOPICS } from '@/lib/support/topics';
import { ContactCard } from './ContactCard';
import { DeviceCheck } from './DeviceCheck';
import { MessagePreview } from './MessagePreview';

function Sections({ message, canNavigate }: { message: ChatOpener; canNavigate: boolean }) {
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
export function HelpDesk({ onBack, ...entry }: SupportEntry & { onBack?(): void }) {
  const message = useChatOpener(entry);
  return (
    <Page title="Support" onBack={onBack}>
      {message ? <Sections message={message} canNavigate={!onBack} /> : <Loading />}
    </Page>
  );
}
