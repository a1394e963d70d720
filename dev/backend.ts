import { openToContainers } from './docker';
import { FAKES_PORT_OFFSET, fakesBeside } from './fakes/address';
import { fakeAddresses, startFakes } from './fakes/server';
import { throwAwayKeys } from './keys';
import { LOOPBACK } from './listen';
import { startStack } from './stack';
import type { StackOptions } from './stack-folder';
import { findCli } from './supabase-cli';

/** A local stack whose functions have throw-away keys, and talk to fakes of the wallets and stores. */
export async function startBackend(options: StackOptions, publicUrl = `http://${LOOPBACK}:${options.port}`) {
  const { inDocker } = await findCli();
  const keys = await throwAwayKeys();

  // First, so that a second run stops at this port before it can replace the first run's stack.
  const fakesPort = options.port + FAKES_PORT_OFFSET;
  const fakes = await startFakes(keys, fakesPort);
  const bridge = inDocker ? await openToContainers(fakesPort) : undefined;
  const fakesForFunctions = `http://${inDocker ? 'host.docker.internal' : LOOPBACK}:${fakesPort}`;

  const secrets = {
    ...keys,
    ...fakeAddresses(fakesForFunctions, fakesBeside(publicUrl)),
    PUBLIC_URL: publicUrl,
  };
  const stack = await startStack({ ...options, secrets });
  return {
    address: { ...stack.address, fakesUrl: fakesBeside(stack.address.url), keys },
    async stop() {
      fakes.close();
      bridge?.close();
      await stack.stop();
    },
  };
}
export type Backend = Awaited<ReturnType<typeof startBackend>>;
