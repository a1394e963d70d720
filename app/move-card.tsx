import { useLocalSearchParams } from 'expo-router';
import { MoveCard } from '@/components/customers/MoveCard';
import { NotFound } from '@/components/system/NotFound';

export default function MoveCardRoute() {
  const { card } = useLocalSearchParams<{ card?: string }>();
  return card ? <MoveCard key={card} id={card} /> : <NotFound />;
}
