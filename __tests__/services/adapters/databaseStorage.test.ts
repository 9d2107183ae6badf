import { deleteDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { ExpoDatabaseStorage } from '@/services/adapters/databaseStorage';

const mockStatement = {
  executeSync: jest.fn(),
  executeForRawResultSync: jest.fn(),
  finalizeSync: jest.fn(),
};
const mockConnection = {
  prepareSync: () => mockStatement,
  closeSync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(() => mockConnection),
  deleteDatabaseAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('opens one file per account, once', async () => {
  const storage = new ExpoDatabaseStorage();

  for (const accountId of ['a', 'b', 'a'])
    await storage.openDatabase(accountId);

  expect(jest.mocked(openDatabaseSync).mock.calls).toEqual([
    ['canoplan-a.db'],
    ['canoplan-b.db'],
  ]);
});

it('reads the rows before it finalizes the statement', async () => {
  const client = await new ExpoDatabaseStorage().openDatabase('a');
  mockStatement.executeForRawResultSync.mockReturnValue({
    getAllSync: () =>
      mockStatement.finalizeSync.mock.calls.length === 0 ? [[1]] : [],
  });

  expect(
    client.prepareSync('select 1').executeForRawResultSync([]).getAllSync()
  ).toEqual([[1]]);
});

it('finalizes a statement that fails', async () => {
  const client = await new ExpoDatabaseStorage().openDatabase('a');
  mockStatement.executeSync.mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  expect(() => client.prepareSync('commit').executeSync([])).toThrow(
    'disk is full'
  );

  expect(mockStatement.finalizeSync).toHaveBeenCalledTimes(1);
});

it('deletes the account’s file', async () => {
  await new ExpoDatabaseStorage().deleteDatabase('a');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('canoplan-a.db');
});
