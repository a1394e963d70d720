import NetInfo from '@react-native-community/netinfo';

// Its reachability check would ping a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Fires when the device gets a network or changes to another. A hint to try now, and nothing more. */
export function onReconnect(listener: () => void) {
  let last: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const network = isConnected ? type : 'none';
    if (isConnected && last !== undefined && last !== network) listener();
    last = network;
  });
}
