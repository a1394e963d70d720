import { useLocalSearchParams } from 'expo-router';
import { CorrectCard } from '@/components/customers/CorrectCard';
import { NotFound } from '@/components/system/NotFound';

export default function CorrectCardRoute() {
  const { card } = useLocalSearchParams<{ card?: string }>();
  return card ? <CorrectCard key={card} id={card} /> : <NotFound />;
}
