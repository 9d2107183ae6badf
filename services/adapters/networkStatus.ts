import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { ListenerSet, type Unsubscribe } from './listenerSet';

/** A hint only: a request can fail while `isOnline` is true. */
export interface NetworkStatus {
  isOnline(): boolean;
  addChangeListener(listener: () => void): Unsubscribe;
}

export class ExpoNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new ListenerSet();

  constructor() {
    const applyState = (state: NetworkState) => {
      this.isConnected = state.isConnected !== false;
      this.listeners.notify();
    };
    addNetworkStateListener(applyState);
    void getNetworkStateAsync().then(applyState);
  }

  isOnline(): boolean {
    return this.isConnected;
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }
}
