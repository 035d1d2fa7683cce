// Tells the sync engine when it is worth trying: on reconnecting, on coming to the foreground, and
// when the live channel reports a change.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { onBrowserNetworkChange } from './browser-network';
import { openLiveChannel } from './live.service';
import type { SyncEngine } from './sync/engine';

// Sync's own calls show whether our server answers, so NetInfo probes no outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });
onBrowserNetworkChange(() => void NetInfo.refresh());

/** Returns the function that stops watching. */
export function watchConnectivity(
  engine: SyncEngine,
  serverUrl: string,
  token: string
): () => void {
  let closeLive: (() => void) | undefined;
  let network: string | false | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    // NetInfo also reports changes of signal strength.
    if (network === (isOnline && type)) return;
    network = isOnline && type;
    engine.setOnline(isOnline);
    // A socket doesn't survive a change of network, and may take minutes to find out.
    closeLive?.();
    engine.setLive(false);
    closeLive = isOnline
      ? openLiveChannel(serverUrl, token, {
          onChange: () => void engine.pull(),
          onStatus: isLive => engine.setLive(isLive),
        })
      : undefined;
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') void engine.syncNow();
  });
  return () => {
    stopNetInfo();
    foreground.remove();
    closeLive?.();
  };
}
