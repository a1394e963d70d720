import { SERIAL_LENGTH } from '@rules/codes';
import { createSignal } from '../signal';
import type { Clock } from '../till/server-clock';

/** A scanner may send no suffix at all, so a pause ends its code too. */
export const LAST_KEY_MS = 200;
/** Bluetooth can stall in the middle of a code. */
const STALL_MS = 1000;

/** Gathers a keyboard scanner's keys into one text a scan. */
export function createKeyBurst(clock: Clock) {
  let cancelWait = () => {};
  const burst = {
    text: '',
    ended: createSignal<string>(),
    /** Takes everything typed since the last scan ended. */
    hold(text: string) {
      cancelWait();
      burst.text = text;
      if (/[\t\r\n]$/.test(text)) burst.end();
      else if (text)
        cancelWait = clock.after(text.length < SERIAL_LENGTH ? STALL_MS : LAST_KEY_MS, burst.end);
    },
    end() {
      const { text } = burst;
      burst.hold('');
      if (text) burst.ended.emit(text);
    },
  };
  return burst;
}
