import { counted } from '../text/format';

interface Action {
  kind: string;
  count?: number;
}

const NAMES: Record<string, string> = { redeem: 'Redeem reward', use_offer: 'Use offer', undo: 'Undo' };

/** An action as a list names it. A newer app may have stored a kind that this one does not know. */
export const nameAction = ({ kind, count = 1 }: Action) =>
  kind === 'stamp' ? `+${counted(count, 'stamp')}` : (NAMES[kind] ?? 'Other action');
