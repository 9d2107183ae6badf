import { listTaskRecords } from '@/database/plan/task.repository';
import { setTaskStatus } from '@/services/plan/task.service';
import { createJournalDevice } from '../../support/journalDevice';
import { failStatements } from '../../support/testDevice';

it.each([/insert into "task_records"/, /^commit/])(
  'keeps the earlier answer to a task when %s fails',
  async pattern => {
    const device = await createJournalDevice();
    const { scope, growId } = device;
    setTaskStatus(scope, growId, 'top', 'skipped');
    failStatements(device, pattern);

    expect(() => setTaskStatus(scope, growId, 'top', 'done')).toThrow();

    expect(listTaskRecords(scope.database, growId)).toMatchObject([
      { outcome: 'skipped' },
    ]);
  }
);
