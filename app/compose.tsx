import { useLocalSearchParams } from 'expo-router';
import { ComposeBroadcast, ComposeOffer } from '@/components/messages/Compose';

export default function ComposeRoute() {
  const { card } = useLocalSearchParams<{ card?: string }>();
  return card ? <ComposeOffer cardId={card} /> : <ComposeBroadcast />;
}
