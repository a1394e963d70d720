import { router } from 'expo-router';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { Button } from '@/components/ui';

export function NotFound() {
  return (
    <BrandedPage title="No such page" text="This link does not lead anywhere in Stampfinch.">
      <Button label="Go to the start" onPress={() => router.replace('/')} />
    </BrandedPage>
  );
}
