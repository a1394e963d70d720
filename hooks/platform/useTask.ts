import { useRef, useState } from 'react';
import { logError } from '@/lib/error-log';
import { explain } from '@/lib/fault';

/** Runs a job from a tap, once at a time. The lock is a ref, since a second tap can beat the next render. */
export function useTask<Args extends unknown[]>(job: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [state, setState] = useState<{ busy?: boolean; done?: boolean; error?: string }>({});

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await job(...args);
      setState({ done: true });
    } catch (error) {
      logError(error, 'tap');
      setState({ error: explain(error) });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run, reset: () => setState({}) };
}
