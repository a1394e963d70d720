import { useEffect } from 'react';
import { useKeyBurst } from '@/hooks/till/useKeyBurst';
import { LAST_KEY_MS } from '@/lib/scan/key-burst';
import type { ScannerInputProps } from './ScannerInput';

/** Takes a scanner's keys before whichever button has the focus, which its Enter would press. */
export function ScannerInput({ onScan }: ScannerInputProps) {
  const burst = useKeyBurst(onScan);

  useEffect(() => {
    let typedAt = -Infinity;
    function onKey(event: KeyboardEvent) {
      const { key, timeStamp, target } = event;
      const shortcut = event.metaKey || (event.ctrlKey && !event.altKey);
      const character = key.length === 1 && !shortcut && (key !== ' ' || burst.text !== '');
      if (character) typedAt = timeStamp;
      // Some scanners send two, as CR and LF.
      const suffix =
        ['Enter', 'Tab'].includes(key) && (burst.text !== '' || timeStamp - typedAt < LAST_KEY_MS);
      if (target instanceof HTMLInputElement || !(character || suffix)) return;

      event.preventDefault();
      event.stopPropagation();
      if (suffix) burst.end();
      else burst.hold(burst.text + key);
    }
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, [burst]);

  return null;
}
