import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { openSettings } from '@/lib/platform/open-settings';
import { useTask } from './useTask';

/** Looks again each time the screen comes `inView`, so that a grant made in Settings is noticed. */
export function useCameraAccess(inView: boolean) {
  const [permission, request, check] = useCameraPermissions({ get: false });
  const settings = useTask(() => openSettings());

  useEffect(() => {
    if (inView) void check();
  }, [inView, check]);

  return { permission, ask: () => void request(), openSettings: settings.run, settingsHint: settings.error };
}
