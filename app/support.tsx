import { useLocalSearchParams } from 'expo-router';
import { cleanCode, isCardCode } from '@rules/codes';
import { SupportPage } from '@/components/support/SupportPage';
import { isTopic } from '@/lib/support/topics';

export default function SupportRoute() {
  const { topic, action, card } = useLocalSearchParams<{ topic?: string; action?: string; card?: string }>();
  const code = cleanCode(String(card ?? ''));
  return (
    <SupportPage
      key={topic}
      topic={isTopic(topic) ? topic : undefined}
      action={action}
      card={isCardCode(code) ? code : undefined}
    />
  );
}
