import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { environment } from '@/config/environment';
import { storeBillingModule } from '@/modules/store-billing';
import { systemClock } from '@/services/adapters/clock';
import { createDeviceAdapters } from '@/services/adapters/deviceAdapters';
import { StoreBilling } from '@/services/adapters/storeBilling';

if (!environment.apiUrl || !environment.termsUrl || !environment.privacyUrl)
  throw new Error(
    'EXPO_PUBLIC_API_URL, EXPO_PUBLIC_TERMS_URL and EXPO_PUBLIC_PRIVACY_URL must be set when the app is built'
  );

const adapters = createDeviceAdapters({
  apiUrl: environment.apiUrl,
  billing: new StoreBilling(storeBillingModule, systemClock),
});

registerRootComponent(() => createElement(App, { adapters }));
