import { LANGUAGE_SETTINGS } from '@/domain/settings';
import { LANGUAGE_NAMES } from '@/locales/i18n';
import { openAccountScope, type AccountScope } from '@/services/accountScope';
import {
  createAppScope,
  requestSignInCode,
  verifySignInCode,
} from '@/services/session.service';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useDevStore } from '../dev.store';
import type { DevAdapters } from '../devAdapters';
import { FakeNotifier } from '../fakes/fakeNotifier';
import { loadSampleData } from '../samples/sampleData';
import {
  ENTITLEMENT_ACTIONS,
  PURCHASE_OUTCOME_ACTIONS,
} from './billingActions';

const TEST_GROWER_EMAIL = 'grower@example.com';

export interface DevAction {
  label: string;
  run: (adapters: DevAdapters) => unknown;
  /** True when the action writes to the database behind the app's query cache. */
  needsRestart?: boolean;
}

async function signInAsTestGrower(adapters: DevAdapters): Promise<void> {
  const scope = createAppScope(adapters);
  await requestSignInCode(scope, TEST_GROWER_EMAIL, 'en');
  const { code } = await scope.api.sendAnonymousRequest<{ code: string }>({
    url: '/dev/inbox/latest-code',
    params: { email: TEST_GROWER_EMAIL },
  });
  useSessionStore.setState({ isAgeConfirmed: true });
  await verifySignInCode(scope, { email: TEST_GROWER_EMAIL, code });
}

function openCurrentAccount(adapters: DevAdapters): Promise<AccountScope> {
  const { account } = useSessionStore.getState();
  if (!account) throw new Error('account is null: sign in first');
  return openAccountScope(createAppScope(adapters), account.id);
}

function buildDateAction(label: string, dayCount: number): DevAction {
  return {
    label,
    run: () =>
      useDevStore.setState(({ dayOffset }) => ({
        dayOffset: dayOffset + dayCount,
      })),
  };
}

export const DEV_ACTION_GROUPS: Record<string, DevAction[]> = {
  Account: [
    { label: 'Sign in as test grower', run: signInAsTestGrower },
    {
      label: 'Load sample grows',
      run: async adapters => loadSampleData(await openCurrentAccount(adapters)),
      needsRestart: true,
    },
  ],
  Entitlement: ENTITLEMENT_ACTIONS,
  Store: PURCHASE_OUTCOME_ACTIONS,
  Date: [
    buildDateAction('−1 day', -1),
    buildDateAction('+1 day', 1),
    buildDateAction('+7 days', 7),
    buildDateAction('+30 days', 30),
    { label: 'Real date', run: () => useDevStore.setState({ dayOffset: 0 }) },
  ],
  Language: LANGUAGE_SETTINGS.map(language => ({
    label: language === 'system' ? 'Phone language' : LANGUAGE_NAMES[language],
    run: () => useSettingsStore.setState({ language }),
  })),
  'Browser preview': [
    {
      label: 'Deny notifications',
      run: ({ notifier }) => {
        if (notifier instanceof FakeNotifier) notifier.permission = 'denied';
      },
      needsRestart: true,
    },
  ],
  Network: [
    {
      label: 'Go offline',
      run: () => useDevStore.setState({ isOffline: true }),
    },
    {
      label: 'Go online',
      run: () => useDevStore.setState({ isOffline: false }),
    },
  ],
};
