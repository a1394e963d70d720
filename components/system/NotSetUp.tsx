import { BrandedPage } from '@/components/layout/BrandedPage';
import { Group, Row } from '@/components/ui';

export function NotSetUp() {
  return (
    <BrandedPage
      title="This build has no server"
      text="Set these two in .env or in the build's environment, then build again."
    >
      <Group>
        <Row
          label="EXPO_PUBLIC_SUPABASE_URL"
          detail="Your Supabase project's address, starting with https://"
        />
        <Row label="EXPO_PUBLIC_SUPABASE_ANON_KEY" detail="Its publishable (anon) key" />
      </Group>
    </BrandedPage>
  );
}
