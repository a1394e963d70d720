import { useLocalSearchParams } from 'expo-router';
import { isSerial } from '@rules/codes';
import { CustomerBySerial, CustomerDetail } from '@/components/customers/CustomerDetail';

/** `id` may also be a serial, which is all that the till knows a card by. */
export default function CustomerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isSerial(id) ? <CustomerBySerial key={id} serial={id} /> : <CustomerDetail key={id} id={id} />;
}
