import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls an outside host to test the internet. Only the organisation's own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Hears of the network coming, going or changing kind. Gives the function that stops listening. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  // The library also reports at once on listening, and for each change of signal strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last !== undefined && network !== last) listener();
    last = network;
  });
}
