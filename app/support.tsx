import { useLocalSearchParams } from 'expo-router';
import { HelpDesk } from '@/components/support/HelpDesk';
import { isTopic } from '@/lib/support/topics';

export default function SupportRoute() {
  const { topic, action } = useLocalSearchParams<{ topic?: string; action?: string }>();
  return <HelpDesk topic={isTopic(topic) ? topic : undefined} action={action} />;
}
