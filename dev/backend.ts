import { FAKES_PORT_OFFSET, fakesBeside } from './fakes/address';
import { startFakes } from './fakes/server';
import { throwAwayKeys } from './keys';
import { runsInDocker, type StackOptions, startStack } from './stack';

/** A local stack whose functions have throw-away keys, and talk to fakes of the wallets and stores. */
export async function startBackend(options: StackOptions, publicUrl = `http://127.0.0.1:${options.port}`) {
  const keys = await throwAwayKeys();
  const fakes = startFakes(
    keys,
    options.port + FAKES_PORT_OFFSET,
    await runsInDocker(),
    fakesBeside(publicUrl),
  );
  const secrets = { ...keys, ...fakes.settings, PUBLIC_URL: publicUrl };
  const stack = await startStack({ ...options, secrets });
  return {
    address: { ...stack.address, fakesUrl: fakesBeside(stack.address.url), keys },
    async stop() {
      fakes.stop();
      await stack.stop();
    },
  };
}
