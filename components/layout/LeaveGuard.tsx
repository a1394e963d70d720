import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Confirm } from '@/components/ui';

/** Asks before a screen is left with `unsaved` changes, whichever way back is taken. */
export function LeaveGuard({
  unsaved,
  ...wording
}: {
  unsaved: boolean;
  title?: string;
  text?: string;
  action?: string;
}) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Confirm
      title="Leave without saving?"
      text="What you changed here will be lost."
      action="Discard changes"
      {...wording}
      onConfirm={async () => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
