import spawn from 'cross-spawn';
import { PlainError } from './plain-error';

interface RunOptions {
  env?: object;
  /** Gives the program this terminal. */
  show?: boolean;
  signal?: AbortSignal;
}

/** Runs a program to its end and gives its output. A failure throws with everything it printed. */
export function run(command: string, args: string[], { env, show, signal }: RunOptions = {}) {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: show ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    signal,
  });
  let output = '';
  let errors = '';
  child.stdout?.on('data', (chunk: Buffer) => (output += chunk));
  child.stderr?.on('data', (chunk: Buffer) => (errors += chunk));
  child.on('error', ({ message }) => (errors += message));
  return new Promise<string>((resolve, reject) => {
    child.on('close', (code) =>
      code === 0
        ? resolve(output)
        : reject(new PlainError(`${command} ${args.join(' ')} failed\n${output}${errors}`.trim())),
    );
  });
}

/** Ctrl+C, a kill or a closed terminal calls `tidyUp` in place of ending this process. */
export function onInterrupt(tidyUp: () => void) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, tidyUp);
}
