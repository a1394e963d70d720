import { useEffect, useEffectEvent, useState } from 'react';
import { deviceClock } from '@/lib/platform/clock';
import { createKeyBurst } from '@/lib/scan/key-burst';

export function useKeyBurst(onScan: (text: string) => void) {
  const [burst] = useState(() => createKeyBurst(deviceClock));
  const onEnded = useEffectEvent(onScan);
  useEffect(() => burst.ended.subscribe((text) => onEnded(text)), [burst]);
  return burst;
}
