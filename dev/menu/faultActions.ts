import { BrowserPhotoPicker } from '../browser/browserPhotoPicker';
import { DevClock } from '../fakes/devClock';
import { FakeNotifier } from '../fakes/fakeNotifier';
import { SqlJsDatabaseStorage } from '../fakes/sqlJsDatabaseStorage';
import type { DevAction } from './devActions';

function buildStatementAction(
  label: string,
  onStatement: SqlJsDatabaseStorage['onStatement']
): DevAction {
  return {
    label,
    run: ({ databaseStorage }) => {
      if (databaseStorage instanceof SqlJsDatabaseStorage)
        databaseStorage.onStatement = onStatement;
    },
  };
}

function buildCrashAction(label: string, isFailing: boolean): DevAction {
  return {
    label,
    run: ({ clock }) => {
      if (clock instanceof DevClock) clock.isFailing = isFailing;
    },
    needsRestart: isFailing,
  };
}

/** Faults of the browser preview's stand-ins. A page reload ends them. */
export const FAULT_ACTIONS: DevAction[] = [
  {
    label: 'Deny notifications',
    run: ({ notifier }) => {
      if (notifier instanceof FakeNotifier) notifier.permission = 'denied';
    },
    needsRestart: true,
  },
  {
    label: 'Deny camera',
    run: ({ photoPicker }) => {
      if (photoPicker instanceof BrowserPhotoPicker)
        photoPicker.isCameraDenied = true;
    },
  },
  buildStatementAction('Fail database', source => {
    throw new Error(`injected failure of statement: ${source}`);
  }),
  buildStatementAction('Repair database', null),
  buildCrashAction('Crash app', true),
  buildCrashAction('Stop crashing', false),
  { label: 'Restart app', run: () => undefined, needsRestart: true },
];
