import { LANGUAGE_SETTINGS } from '@/domain/settings';
import { UNIT_SYSTEMS } from '@/domain/units';
import { LANGUAGE_NAMES } from '@/locales/i18n';
import { openAccountScope, type AccountScope } from '@/services/accountScope';
import {
  createAppScope,
  requestSignInCode,
  verifySignInCode,
} from '@/services/auth/session.service';
import { getPhotoDirectoryUri } from '@/services/photos/photoFile.service';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useDevStore } from '../dev.store';
import type { DevAdapters } from '../devAdapters';
import { loadSampleData } from '../samples/sampleData';
import { loadLongNameSamples } from '../samples/sampleLongNames';
import {
  ENTITLEMENT_ACTIONS,
  PURCHASE_OUTCOME_ACTIONS,
} from './billingActions';
import { FAULT_ACTIONS } from './faultActions';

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

async function deletePhotoFiles(adapters: DevAdapters): Promise<void> {
  const { fileStorage } = adapters;
  const { accountId } = await openCurrentAccount(adapters);
  await fileStorage.deleteDirectory(
    getPhotoDirectoryUri(fileStorage, accountId)
  );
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
    {
      label: 'Load long names',
      run: async adapters =>
        loadLongNameSamples(await openCurrentAccount(adapters)),
      needsRestart: true,
    },
    { label: 'Delete photo files', run: deletePhotoFiles, needsRestart: true },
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
  Units: UNIT_SYSTEMS.map(unitSystem => ({
    label: unitSystem === 'metric' ? 'Metric units' : 'Imperial units',
    run: () => useSettingsStore.setState({ unitSystem }),
  })),
  'Browser preview': FAULT_ACTIONS,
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
