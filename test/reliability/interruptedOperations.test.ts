import { deleteStaleFiles } from '@/services/files/fileCleanup';
import { startServices } from '@/services/startServices';

import {
  listCacheFiles,
  listDanglingReferences,
  queryRows,
  readStoredFiles,
  TWO_DAYS_MS,
} from '../support/deviceState';
import { getDocumentedCallCount } from './documentedCounts';
import { connectServices, instrumentDevice } from './failureInjection';
import { OPERATIONS } from './operations';
import { getStateDigest } from './stateDigest';

async function listLeftoverFiles(context) {
  const references = (await queryRows(context, 'SELECT path FROM referencedFiles')).map(({ path }) => path);
  const orphanPaths = Object.keys(await readStoredFiles(context)).filter((path) => !references.includes(path));
  return [...orphanPaths, ...(await listCacheFiles(context)).filter((path) => path.startsWith('temporary/'))];
}

describe.each(OPERATIONS)('$name', ({ name, arrange, run, growsDatabase }) => {
  let data;
  let calls;
  let oldDigest;
  let newDigest;

  async function runOnClone(failure) {
    const device = data.context.clone();
    const instrumented = instrumentDevice(device, failure);
    const context = await connectServices(instrumented.services);
    const isResolved = await instrumented.runArmed(() => run(context, data));
    return { device, context, isResolved, calls: instrumented.calls };
  }

  beforeAll(async () => {
    data = await arrange();
    oldDigest = await getStateDigest(data.context);
    const result = await runOnClone();
    expect(result.isResolved).toBe(true);
    expect(await listDanglingReferences(result.context)).toEqual([]);
    calls = result.calls;
    newDigest = await getStateDigest(result.context);
  });

  it('has the number of failure points that docs/reliability.md states', () => {
    expect(calls.length).toBe(getDocumentedCallCount(name));
  });

  it('rejects with the old state or resolves with the new state after an error at any call', async () => {
    for (const [failingIndex, call] of calls.entries()) {
      const { device, context, isResolved } = await runOnClone({ mode: 'error', failingIndex });

      const digest = await getStateDigest(context);

      expect({ failingIndex, call, digest }).toEqual({
        failingIndex,
        call,
        digest: isResolved ? newDigest : oldDigest,
      });
      await device.killProcess();
    }
  });

  it('restarts in the old or the new state, and cleans up, after a kill at any call', async () => {
    for (const [failingIndex, call] of calls.entries()) {
      const { device } = await runOnClone({ mode: 'kill', failingIndex });
      await device.killProcess();
      device.advanceTime(TWO_DAYS_MS);

      const context = await startServices(device);
      await deleteStaleFiles(context);

      const isComplete = [oldDigest, newDigest].includes(await getStateDigest(context));
      const leftoverFiles = await listLeftoverFiles(context);
      expect({ failingIndex, call, isComplete, leftoverFiles }).toEqual({
        failingIndex,
        call,
        isComplete: true,
        leftoverFiles: [],
      });
      await device.killProcess();
    }
  });

  if (!growsDatabase) return;

  it('reports a full disk and keeps the old state at each page that SQLite cannot add', async () => {
    let extraPageCount = 0;
    for (; ; extraPageCount++) {
      const context = await connectServices(data.context.clone());
      await queryRows(context, 'VACUUM');
      const [{ page_count: pageCount }] = await queryRows(context, 'PRAGMA page_count');
      await queryRows(context, `PRAGMA max_page_count = ${pageCount + extraPageCount}`);

      const [{ status, reason }] = await Promise.allSettled([run(context, data)]);

      if (status === 'fulfilled') break;
      expect(reason.userMessage).toMatch('out of storage');
      expect(await getStateDigest(context)).toBe(oldDigest);
      await context.killProcess();
    }
    expect(extraPageCount).toBeGreaterThan(0);
  });
});
