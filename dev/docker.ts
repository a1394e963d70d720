import { forward } from './listen';
import { PlainError } from './plain-error';
import { run } from './run';

export const DOCKER_NETWORK = 'stampfinch-loopback';

const docker = (...args: string[]) => run('docker', args);

export async function needDocker() {
  await docker('version').catch(({ message }: Error) => {
    throw new PlainError(
      /permission denied/i.test(message)
        ? 'Docker refuses this user: add yourself to the "docker" group, log in again and retry.'
        : 'Docker is not running: start it, or install it from https://docs.docker.com/get-docker, and try again.',
    );
  });
}

/** On the network that the CLI would make, Docker publishes ports on every interface. */
export async function makeLoopbackNetwork() {
  const option = 'com.docker.network.bridge.host_binding_ipv4=127.0.0.1';
  await docker('network', 'inspect', DOCKER_NETWORK).catch(() =>
    docker('network', 'create', '--opt', option, DOCKER_NETWORK),
  );
}

/** Docker Desktop can overrule the network's option. */
export async function publishesOnEveryInterface() {
  const ports = await docker('ps', '--filter', `network=${DOCKER_NETWORK}`, '--format', '{{.Ports}}');
  return /(0\.0\.0\.0|::\]?):\d+/.test(ports);
}

/**
 * Lets containers reach a loopback port as host.docker.internal. On Linux that is the address of Docker's
 * bridge. Where Docker runs in a virtual machine the address is not ours, and the name leads to loopback already.
 */
export async function openToContainers(port: number) {
  const bridge = await docker(
    'network',
    'inspect',
    'bridge',
    '--format',
    '{{(index .IPAM.Config 0).Gateway}}',
  );
  return forward(bridge.trim() || '172.17.0.1', port, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRNOTAVAIL') throw error;
  });
}
