import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Link } from './link.types';

// Left to itself netinfo probes a Google address. We ask our own server instead, in network.ts.
NetInfo.configure({ reachabilityUrl: '', reachabilityShouldRun: () => false });

export const link: Link = {
  onChange(listener) {
    let last: string | undefined;
    // It also fires on subscribing, and for a change of signal strength.
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const before = last;
      last = isConnected === false ? 'none' : type;
      if (before !== undefined && before !== last) listener(last !== 'none');
    });
  },
  onVisibility(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
