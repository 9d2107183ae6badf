import type { Adapters } from '@/services/adapters/adapters';
import type {
  ApiTransport,
  SocketRequest,
} from '@/services/adapters/apiTransport';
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
      openSocket: request => this.openSocket(request),
    };
  }

  /** Going offline also cuts an open connection. */
  private openSocket(request: SocketRequest): Unsubscribe {
    if (useDevStore.getState().isOffline) {
      const timer = setTimeout(request.onClose);
      return () => clearTimeout(timer);
    }
    const closeSocket = this.base.apiTransport.openSocket(request);
    const unsubscribe = subscribeToDevField('isOffline', request.onClose);
    return () => {
      unsubscribe();
      closeSocket();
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
