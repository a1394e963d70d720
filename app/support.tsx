import { useLocalSearchParams } from 'expo-router';
import { SupportPage } from '@/components/support/SupportPage';
import { isTopic } from '@/lib/support/topics';

export default function SupportRoute() {
  const { topic, action } = useLocalSearchParams<{ topic?: string; action?: string }>();
  return <SupportPage topic={isTopic(topic) ? topic : undefined} action={action} />;
}
