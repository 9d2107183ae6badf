import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { environment } from '@/config/environment';
import { unavailableBilling } from '@/services/adapters/billing';
import { createDeviceAdapters } from '@/services/adapters/deviceAdapters';

if (!environment.apiUrl)
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters = createDeviceAdapters({
  apiUrl: environment.apiUrl,
  billing: unavailableBilling,
});

registerRootComponent(() => createElement(App, { adapters }));
