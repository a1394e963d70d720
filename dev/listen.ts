import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';
import { PlainError } from './plain-error';

export const LOOPBACK = '127.0.0.1';
const MOVE_ALL = 'move our ports by setting STAMPFINCH_PORT to another number';

export async function listen(server: Server, port: number, { host = LOOPBACK, wayRound = MOVE_ALL } = {}) {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new PlainError(`Port ${port} is taken: stop the program that uses it, or ${wayRound}.`);
  });
  return server;
}

/** For a port that another program is about to open, and would complain of late or obscurely. */
export async function needFreePort(port: number, wayRound?: string) {
  const trial = await listen(
    createServer((caller) => caller.destroy()),
    port,
    { wayRound },
  );
  await once(trial.close(), 'close');
}

/** Opens a port that listens on loopback alone at another address too. */
export const forward = (host: string, port: number, toPort: number) =>
  listen(
    createServer((caller) => pipeline(caller, connect(toPort, LOOPBACK), caller, () => {})),
    port,
    { host },
  );
