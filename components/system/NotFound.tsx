import { router } from 'expo-router';
import { Doorway } from '@/components/layout/Doorway';
import { Button } from '@/components/ui';

export function NotFound() {
  return (
    <Doorway title="No such page" text="This link does not lead anywhere in Stampfinch.">
      <Button label="Go to the start" onPress={() => router.replace('/')} />
    </Doorway>
  );
}
