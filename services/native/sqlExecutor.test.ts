import { open } from '@op-engineering/op-sqlite';

import { openNativeSqlExecutor } from './sqlExecutor';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

test('returns the raw rows of a statement', async () => {
  open.mockReturnValue({ executeRaw: async (_sql, params) => ({ rawRows: [params] }) });
  const executor = await openNativeSqlExecutor();
  expect(await executor.execute('SELECT ?, ?', ['Dal', 4])).toEqual([['Dal', 4]]);
});

test('keeps temporary data in memory', async () => {
  const executeRaw = jest.fn();
  open.mockReturnValue({ executeRaw });
  await openNativeSqlExecutor();
  expect(executeRaw).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});

test('rejects when the database cannot be opened', async () => {
  open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await expect(openNativeSqlExecutor()).rejects.toThrow('unable to open');
});
