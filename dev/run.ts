import spawn from 'cross-spawn';

/** Runs a program to its end and gives its output. A failure throws with everything it printed. */
export function run(command: string, args: string[], options: { env?: object; show?: boolean } = {}) {
  const child = spawn(command, args, {
    env: { ...process.env, ...options.env },
    stdio: options.show ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  let errors = '';
  child.stdout?.on('data', (chunk: Buffer) => (output += chunk));
  child.stderr?.on('data', (chunk: Buffer) => (errors += chunk));
  return new Promise<string>((resolve, reject) => {
    child.on('error', (error) =>
      reject(new Error(`Could not start ${command}. Is it on the PATH?`, { cause: error })),
    );
    child.on('close', (code) =>
      code === 0
        ? resolve(output)
        : reject(new Error(`${command} ${args.join(' ')} failed\n${output}${errors}`)),
    );
  });
}
