import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../theme/metrics';

export interface Press {
  x: number;
  y: number;
  downAt: number;
  upAt: number;
  control: object;
  /** Whether its control is made to be pressed again and again. */
  repeats: boolean;
}

/** Says of each press whether it is meant, or only the rest of a double tap, whatever lies under it by then. */
export function createDoubleTapFilter() {
  let last: (Press & { meant: boolean }) | undefined;
  return (press: Press) => {
    const meant =
      !last ||
      press.downAt - last.upAt > DOUBLE_TAP_MS ||
      Math.hypot(press.x - last.x, press.y - last.y) > DOUBLE_TAP_REACH ||
      (press.repeats && press.control === last.control && last.meant);
    last = { ...press, meant };
    return meant;
  };
}
