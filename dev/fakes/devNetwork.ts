import type { Adapters, ApiTransport } from '@/services/adapters/adapters';
import type { Unsubscribe } from '@/services/adapters/listenerSet';
import type { NetworkStatus } from '@/services/adapters/networkStatus';
import { AxiosError } from 'axios';
import { subscribeToDevField, useDevStore } from '../dev.store';

/** Wraps the network adapters so that `isOffline` in the dev store acts as airplane mode. */
export class DevNetwork implements NetworkStatus {
  readonly apiTransport: ApiTransport;

  constructor(
    private readonly base: Pick<Adapters, 'apiTransport' | 'networkStatus'>
  ) {
    this.apiTransport = {
      ...base.apiTransport,
      sendRequest: config =>
        useDevStore.getState().isOffline
          ? Promise.reject(
              new AxiosError(
                'isOffline is true',
                AxiosError.ERR_NETWORK,
                config
              )
            )
          : base.apiTransport.sendRequest(config),
    };
  }

  isOnline(): boolean {
    return (
      !useDevStore.getState().isOffline && this.base.networkStatus.isOnline()
    );
  }

  addChangeListener(listener: () => void): Unsubscribe {
    const subscriptions = [
      this.base.networkStatus.addChangeListener(listener),
      subscribeToDevField('isOffline', listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }
}
