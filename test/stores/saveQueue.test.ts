import { RuleError } from '@/domain/errors';
import { createSaveQueue } from '@/stores/saveQueue';

function arrangeQueue() {
  const onDiscard = jest.fn();
  const queue = createSaveQueue(onDiscard);
  const savedValues = [];
  const enqueueValue = (key, value, beforeSave = async () => undefined) =>
    queue.enqueue(key, { value, save: () => beforeSave().then(() => void savedValues.push(value)) });
  return { queue, savedValues, enqueueValue, onDiscard };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves only the last value within 500 ms of the last keystroke', async () => {
  const { savedValues, enqueueValue } = arrangeQueue();
  enqueueValue('title', 'R');
  enqueueValue('title', 'Ro');
  await jest.advanceTimersByTimeAsync(500);
  expect(savedValues).toEqual(['Ro']);
});

test('saves fields in the order of their edits', async () => {
  const { queue, savedValues, enqueueValue } = arrangeQueue();
  enqueueValue('title', 'first');
  enqueueValue('client', 'second');
  await queue.flush();
  expect(savedValues).toEqual(['first', 'second']);
});

test('saves a value that arrives while the same field is being saved', async () => {
  const { queue, savedValues, enqueueValue } = arrangeQueue();
  enqueueValue('title', 'Roof', async () => enqueueValue('title', 'Roof repair'));
  await queue.flush();
  expect(savedValues).toEqual(['Roof', 'Roof repair']);
});

test('runs a save once for two concurrent flushes', async () => {
  const { queue, savedValues, enqueueValue } = arrangeQueue();
  enqueueValue('title', 'Roof');
  await Promise.all([queue.flush(), queue.flush()]);
  expect(savedValues).toEqual(['Roof']);
});

test('retries a failed save on the next flush', async () => {
  const { queue, savedValues, enqueueValue } = arrangeQueue();
  enqueueValue('title', 'Roof', jest.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue());
  await expect(queue.flush()).rejects.toThrow('Disk full');
  await queue.flush();
  expect(savedValues).toEqual(['Roof']);
});

test('reports a save that a rule refuses and continues with the next', async () => {
  const { queue, savedValues, enqueueValue, onDiscard } = arrangeQueue();
  const error = new RuleError('Locked', 'Locked');
  enqueueValue('title', 'refused', () => Promise.reject(error));
  enqueueValue('client', 'saved');
  await queue.flush();
  expect(onDiscard).toHaveBeenCalledWith(error);
  expect(savedValues).toEqual(['saved']);
});

test('saves a field that is edited again after the fields edited in between', async () => {
  const { queue, savedValues, enqueueValue } = arrangeQueue();
  enqueueValue('crew', 'add worker');
  enqueueValue('supervisor', 'make supervisor');
  enqueueValue('crew', 'remove worker');
  await queue.flush();
  expect(savedValues).toEqual(['make supervisor', 'remove worker']);
});
