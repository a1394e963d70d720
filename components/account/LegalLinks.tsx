import { View } from 'react-native';
import { Button, layout, Notice } from '@/components/ui';
import { useTask } from '@/hooks/platform/useTask';
import { openLink } from '@/lib/platform/open-link';
import { settings } from '@/lib/platform/settings';

const LINKS = { 'Terms of use': settings.termsUrl, 'Privacy policy': settings.privacyUrl };

/** Draws nothing in a build without the links, which a store build cannot be. */
export function LegalLinks() {
  const visit = useTask(openLink);
  if (!Object.values(LINKS).some(Boolean)) return null;
  return (
    <>
      <View style={[layout.wrap, layout.center]}>
        {Object.entries(LINKS).map(
          ([label, url]) =>
            url && <Button key={label} kind="quiet" label={label} onPress={() => visit.run(url)} />,
        )}
      </View>
      <Notice kind="error" text={visit.error} />
    </>
  );
}
