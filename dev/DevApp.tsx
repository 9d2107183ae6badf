import { App } from '@/app/App';
import { Suspense, use, useState } from 'react';
import { createDevAdapters } from './devAdapters';
import { DevMenu } from './menu/DevMenu';

const adaptersPromise = createDevAdapters();

function AppWithMenu() {
  const adapters = use(adaptersPromise);
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <>
      <App key={launchCount} adapters={adapters} />
      <DevMenu
        adapters={adapters}
        onRestart={() => setLaunchCount(count => count + 1)}
      />
    </>
  );
}

export function DevApp() {
  return (
    <Suspense>
      <AppWithMenu />
    </Suspense>
  );
}
