import { useLocalSearchParams } from 'expo-router';
import { CustomerDetail } from '@/components/customers/CustomerDetail';

export default function CustomerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CustomerDetail key={id} id={id} />;
}
